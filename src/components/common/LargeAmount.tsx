import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  type LayoutChangeEvent,
} from 'react-native';
import { CURRENCY } from '../../../domain/money';
import { fontSize, spacing, type Tone } from '../../App.styles';
import { AppText } from './AppText';
import { Row } from './Layout';

// Advance widths in the bold system fonts, as a fraction of the font size.
const DIGIT_WIDTH_EM = 0.64;
const SEPARATOR_WIDTH_EM = 0.3;
const CURRENCY_WIDTH = 40;

interface FittedFigure {
  size: number;
  textWidth: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** Sizes a figure to fit its row. Inputs have no `adjustsFontSizeToFit`. */
export function useFittedFigure(text: string): FittedFigure {
  const window = useWindowDimensions();
  const [rowWidth, setRowWidth] = useState(window.width - spacing.xl * 4);
  const separatorCount = text.replace(/[^\s,.]/g, '').length;
  const widthEm =
    (text.length - separatorCount) * DIGIT_WIDTH_EM +
    separatorCount * SEPARATOR_WIDTH_EM;
  const fittingSize = (rowWidth - CURRENCY_WIDTH) / widthEm;
  const size = Math.max(
    fontSize.body,
    Math.floor(Math.min(fontSize.figure * window.fontScale, fittingSize))
  );
  return {
    size,
    textWidth: Math.ceil(size * widthEm),
    onLayout: ({ nativeEvent }) => {
      // A hidden screen reports a width of 0.
      if (nativeEvent.layout.width > 0) {
        setRowWidth(nativeEvent.layout.width);
      }
    },
  };
}

export function CurrencyLabel(): ReactElement {
  return (
    <AppText variant="label" tone="muted" isStrong allowFontScaling={false}>
      {CURRENCY}
    </AppText>
  );
}

interface LargeAmountProps {
  text: string;
  tone?: Tone;
}

export function LargeAmount({ text, tone }: LargeAmountProps): ReactElement {
  const { size, onLayout } = useFittedFigure(text);
  return (
    <Row onLayout={onLayout} style={styles.row}>
      <AppText
        testID="large-amount"
        variant="title"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.2 }}
      >
        {text}
      </AppText>
      <CurrencyLabel />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline' },
});
