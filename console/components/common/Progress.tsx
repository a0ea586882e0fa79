import type { ReactElement } from 'react';
import { AppText, Stack } from '../../../src/components/common';
import { usePalette } from '../../../src/hooks';

interface ProgressProps {
  label: string;
  doneCount: number;
  totalCount: number;
}

export function Progress({
  label,
  doneCount,
  totalCount,
}: ProgressProps): ReactElement {
  const barStyle = { width: '100%', accentColor: usePalette().accent };
  return (
    <Stack gap="xs">
      <AppText variant="label">{label}</AppText>
      <progress
        aria-label={label}
        value={doneCount}
        max={totalCount}
        style={barStyle}
      />
    </Stack>
  );
}
