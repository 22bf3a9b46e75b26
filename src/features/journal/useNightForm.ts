import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { dayText, phoneDay } from '@core/format/calendar';
import type { JournalEntry } from '@core/journal/entry';
import {
  carryTyping,
  draftOfNight,
  nightFormSchema,
  type NightDraft,
} from '@core/journal/nightForm';
import { track } from '@state/analytics/analytics';
import { nightOn, saveNight } from '@state/journal/journal';

export type NightFormApi = UseFormReturn<NightDraft, unknown, Omit<JournalEntry, 'id'>>;

interface NightFormState {
  form: NightFormApi;
  /** The saved entry that the form shows, if any. */
  opened: JournalEntry | undefined;
  /** An entry chosen from the list moves with its date. Otherwise the date chooses the entry. */
  isMovable: boolean;
  pickDate: (date: string) => void;
  save: () => Promise<boolean>;
}

export function useNightForm(edited: JournalEntry | undefined): NightFormState {
  const [start] = useState(() => ({
    isMovable: edited !== undefined,
    date: edited?.date ?? phoneDay(new Date()),
    newId: randomUUID(),
  }));
  const [opened, setOpened] = useState(() => nightOn(start.date));
  const form: NightFormApi = useForm({
    resolver: zodResolver(nightFormSchema),
    defaultValues: draftOfNight(start.date, opened),
  });
  const id = opened?.id ?? start.newId;
  const isTaken = (date: string): boolean => (nightOn(date)?.id ?? id) !== id;

  function openDate(date: string): void {
    const entry = nightOn(date);
    const saved = draftOfNight(date, entry);
    const draft = carryTyping(form.getValues(), form.formState.defaultValues as NightDraft, saved);
    form.reset(saved);
    form.reset(draft, { keepDefaultValues: true });
    setOpened(entry);
  }

  function moveTo(date: string): void {
    form.setValue('date', date, { shouldDirty: true });
    if (!isTaken(date)) return form.clearErrors('date');
    form.setError('date', { message: `${dayText(date)} already has an entry. Pick another date.` });
  }

  const pickDate = start.isMovable ? moveTo : openDate;

  async function save(): Promise<boolean> {
    const date = form.getValues('date');
    if (isTaken(date)) {
      pickDate(date);
      return false;
    }
    let isSaved = false;
    await form.handleSubmit(async (night) => {
      await saveNight({ id, ...night });
      track('journal_save');
      isSaved = true;
    })();
    return isSaved;
  }

  return { form, opened, isMovable: start.isMovable, pickDate, save };
}
