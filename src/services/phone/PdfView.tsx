import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Pdf from 'react-native-pdf';
import type { AppTheme } from '../../App.styles';
import type { PdfViewProps } from '../../types/services';

export function PdfView({ document, onError }: PdfViewProps): ReactElement {
  const { palette } = useTheme<AppTheme>();
  return (
    <Pdf
      source={{ uri: document.uri }}
      trustAllCerts={false}
      onError={onError}
      style={[styles.pdf, { backgroundColor: palette.page }]}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1 },
});
