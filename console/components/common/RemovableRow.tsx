import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../src/App.styles';
import { IconButton, Row, Stack } from '../../../src/components/common';
import { Columns } from './Panel';

interface RemovableRowProps {
  removeLabel: string;
  onRemove(): void;
  children: ReactNode;
}

/** The fields of one item in a form's list. */
export function RemovableRow({
  removeLabel,
  onRemove,
  children,
}: RemovableRowProps): ReactElement {
  return (
    <Row gap="xs">
      <Stack isFlexible>
        <Columns>{children}</Columns>
      </Stack>
      <View style={styles.button}>
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={removeLabel}
          onPress={onRemove}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
