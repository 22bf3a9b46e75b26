import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { dayText, phoneDay } from '@core/format/calendar';
import { heightText } from '@core/format/figures';
import { latestJournalDay, type JournalEntry } from '@core/journal/entry';
import { deleteNight } from '@state/journal/journal';
import { DayField } from '@ui/form/DayField';
import { FormText } from '@ui/form/FormText';
import { RecordForm } from '@ui/form/RecordForm';
import { Notice } from '@ui/Notice';
import { AltitudeField } from './AltitudeField';
import { useNightForm } from './useNightForm';

export function NightForm({ edited }: { edited: JournalEntry | undefined }): ReactElement {
  const { form, opened, isMovable, pickDate, save } = useNightForm(edited);
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const date = useWatch({ control, name: 'date' });
  const now = new Date();
  const isTonight = date >= phoneDay(now);
  return (
    <RecordForm
      title={opened ? 'Edit night' : isTonight ? 'Tonight' : 'Add night'}
      hasUnsavedChanges={isDirty}
      onSave={save}
      removal={
        opened && {
          question: `Delete the entry for ${dayText(opened.date)}?`,
          remove: () => deleteNight(opened.id),
        }
      }
    >
      <DayField
        day={date}
        latest={latestJournalDay(now)}
        error={errors.date?.message}
        onPick={pickDate}
      />
      {opened && !isMovable && (
        <Notice title="This date already has an entry">
          {`It was saved at ${heightText(opened.sleepAltitudeM, 'm')}, and is open here with anything you typed. To add another night, pick its date.`}
        </Notice>
      )}
      <FormText
        control={control}
        name="line"
        label="Line"
        isCounted
        multiline
        contentStyle={styles.line}
      />
      <AltitudeField form={form} isNewTonight={isTonight && !opened} />
    </RecordForm>
  );
}

const styles = StyleSheet.create({ line: { minHeight: 130, maxHeight: 170 } });
