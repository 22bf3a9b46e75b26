import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { phoneDay } from '@core/format/calendar';
import { rupeesText, SPEND_CATEGORIES, type Expense } from '@core/spend/expense';
import { draftOfExpense, expenseFormSchema } from '@core/spend/expenseForm';
import { track } from '@state/analytics/analytics';
import { deleteExpense, saveExpense } from '@state/spend/spending';
import { DayField } from '@ui/form/DayField';
import { FormText } from '@ui/form/FormText';
import { RecordForm } from '@ui/form/RecordForm';
import { OneOf } from '@ui/OneOf';
import { CATEGORY_LOOKS } from './categories';

const CATEGORY_OPTIONS = SPEND_CATEGORIES.map((value) => ({ value, ...CATEGORY_LOOKS[value] }));

/** Where decimals are written with a comma, iOS's decimal pad has no point on it. */
const PAD_LACKS_POINT = Platform.OS === 'ios' && !(1.5).toLocaleString().includes('.');

export function ExpenseForm({ edited }: { edited: Expense | undefined }): ReactElement {
  // Fixed at the start: the list changes under the form as it saves or deletes.
  const [opened] = useState(edited);
  const [id] = useState(() => opened?.id ?? randomUUID());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(expenseFormSchema),
    defaultValues: draftOfExpense(phoneDay(new Date()), opened),
  });

  async function save(): Promise<boolean> {
    let isSaved = false;
    await handleSubmit(async (expense) => {
      await saveExpense({ id, ...expense });
      track('expense_save');
      isSaved = true;
    })();
    return isSaved;
  }

  return (
    <RecordForm
      title={opened ? 'Edit expense' : 'Add expense'}
      hasUnsavedChanges={formState.isDirty}
      onSave={save}
      removal={
        opened && {
          question: `Delete this expense of ${rupeesText(opened.amountPaisa)}?`,
          remove: () => deleteExpense(id),
        }
      }
    >
      <FormText
        control={control}
        name="amount"
        label="Amount (NPR)"
        keyboardType={PAD_LACKS_POINT ? 'numbers-and-punctuation' : 'decimal-pad'}
        autoFocus={!opened}
      />
      <Controller
        control={control}
        name="category"
        render={({ field: { value, onChange } }) => (
          <OneOf label="Category" options={CATEGORY_OPTIONS} value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field: { value, onChange } }) => <DayField day={value} onPick={onChange} />}
      />
      <FormText control={control} name="note" label="Note (optional)" isCounted />
    </RecordForm>
  );
}
