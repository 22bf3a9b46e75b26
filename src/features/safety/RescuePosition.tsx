import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { heightText } from '@core/format/figures';
import type { Fix } from '@core/location/fix';
import {
  fixQualityText,
  latitudeText,
  longitudeText,
  positionReport,
} from '@core/safety/positionReport';
import { leadToLocationSettings, usePosition } from '@state/location/position';
import { useHeightUnit } from '@state/settings';
import { Figure, FigureRow } from '@ui/Figure';
import { Notice } from '@ui/Notice';
import { Panel } from '@ui/Panel';
import { CopyButton } from './CopyButton';

const FALLBACK = 'give the name of the nearest lodge or village.';

function FixFigures({ fix, ageMs }: { fix: Fix; ageMs: number }): ReactElement {
  const unit = useHeightUnit();
  const { altitudeM } = fix;
  return (
    <>
      <FigureRow>
        <Figure label="Latitude" value={latitudeText(fix)} />
        <Figure label="Longitude" value={longitudeText(fix)} />
      </FigureRow>
      <Figure
        label="Altitude"
        value={altitudeM === null ? 'Unknown' : heightText(altitudeM, unit)}
      />
      <Text variant="bodyLarge">{fixQualityText(fix, ageMs)}</Text>
      <CopyButton text={positionReport(fix, ageMs)} />
    </>
  );
}

export function RescuePosition(): ReactElement {
  const { status, fix, staleMs, isApproximate } = usePosition();
  const [isLeftToUser, setLeftToUser] = useState(false);
  // Only on a tap: the system's question must not cover the rescue steps unasked.
  const allow = {
    label: 'Allow location',
    onPress: () => void leadToLocationSettings().then((isLed) => setLeftToUser(!isLed)),
  };
  if (status === 'off') {
    return (
      <Notice tone="caution" icon="crosshairs-off" title="Location off" action={allow}>
        {`Switch it on ${isLeftToUser ? 'in your device’s settings' : 'to see your coordinates'}, or ${FALLBACK}`}
      </Notice>
    );
  }
  if (!fix) {
    const title = status === 'searching' ? 'Searching for GPS' : 'Finding your position';
    return (
      <Notice icon="crosshairs-question" title={title}>
        {`GPS needs open sky, but no phone signal. Do not wait for it: ${FALLBACK}`}
      </Notice>
    );
  }
  return (
    <Panel title="Your position, to read out">
      {isApproximate && (
        <Notice tone="caution" title="This may be kilometres out" action={allow}>
          Allow precise location for this app.
        </Notice>
      )}
      <FixFigures fix={fix} ageMs={staleMs ?? 0} />
    </Panel>
  );
}
