import { useEffect, useState, type ReactElement } from 'react';
import { heightText } from '@core/format/figures';
import { MAX_SLEEP_ALTITUDE_M } from '@core/journal/nightForm';
import { usePosition } from '@state/location/position';
import { FormText } from '@ui/form/FormText';
import type { NightFormApi } from './useNightForm';

interface AltitudeFieldProps {
  form: NightFormApi;
  /** Where the phone is now says nothing of an earlier night, or of one already saved. */
  isNewTonight: boolean;
}

export function AltitudeField({ form, isNewTonight }: AltitudeFieldProps): ReactElement {
  const measured = usePosition().fix?.altitudeM ?? -1;
  const gpsM = isNewTonight && measured >= 0 && measured <= MAX_SLEEP_ALTITUDE_M ? measured : null;
  // From the first touch, not the first digit: a fix must not land under a typing finger either.
  const [isTouched, setTouched] = useState(false);
  const { resetField } = form;
  useEffect(() => {
    // As the field's default, so that an untouched form closes without a question.
    if (gpsM !== null && !isTouched) resetField('sleepAltitudeM', { defaultValue: String(gpsM) });
  }, [gpsM, isTouched, resetField]);
  return (
    <FormText
      control={form.control}
      name="sleepAltitudeM"
      label="Sleeping altitude (m)"
      hint={
        gpsM === null ? 'In metres, 0 to 6,000' : `In metres. GPS says ${heightText(gpsM, 'm')}`
      }
      inputMode="numeric"
      onFocus={() => setTouched(true)}
    />
  );
}
