import {
  FlexWidget,
  type FlexWidgetStyle,
  SvgWidget,
  TextWidget,
  type TextWidgetProps,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { createLogoSvg } from 'constants/logo';
import { radii, spacing } from 'constants/theme/layout';
import { fonts } from 'constants/theme/typography';
import type { DailyWord } from 'domain/dailyContent';
import { i18n } from 'i18n/i18n';

import {
  type ColorScheme,
  WIDGET_COLORS,
  type WidgetColors,
} from './widgetColors';

const MIN_MEDIUM_WIDTH = 260;
const LOGO_SIZE = 20;
const WORD_HEIGHT = 34;
const LINE_HEIGHT = 19;
const FIXED_HEIGHT = 2 * spacing.lg + LOGO_SIZE + WORD_HEIGHT;
/** The longest definition takes this many lines at `MIN_MEDIUM_WIDTH`. */
const MEDIUM_DEFINITION_LINE_COUNT = 2;

interface DailyWordWidgetProps {
  dailyWord: DailyWord;
  colorScheme: ColorScheme;
  width: number;
  height: number;
}

/** The library calls this outside React and draws it to a bitmap, so it cannot use hooks. */
export function DailyWordWidget({
  dailyWord: { word, definition, example },
  colorScheme,
  width,
  height,
}: DailyWordWidgetProps) {
  const isMedium = width >= MIN_MEDIUM_WIDTH;
  const colors = WIDGET_COLORS[isMedium ? 'medium' : 'small'][colorScheme];
  const styles = createStyles(colors, isMedium);
  const lineCount = Math.max(
    1,
    Math.floor((height - FIXED_HEIGHT) / LINE_HEIGHT),
  );
  const exampleLineCount = isMedium
    ? lineCount - MEDIUM_DEFINITION_LINE_COUNT
    : 0;

  return (
    <FlexWidget
      accessibilityLabel={i18n.t('widget:accessibilityLabel', {
        word,
        definition,
      })}
      clickAction="OPEN_URI"
      clickActionData={{ uri: 'spoke://home' }}
      style={styles.widget}
    >
      <FlexWidget style={styles.header}>
        <Label
          text={i18n.t('widget:title').toUpperCase()}
          style={styles.title}
        />
        <SvgWidget
          svg={createLogoSvg(colors.logo, colors.background)}
          style={styles.logo}
        />
      </FlexWidget>
      <FlexWidget style={styles.content}>
        <TextWidget
          text={word}
          maxLines={1}
          allowFontScaling={false}
          style={styles.word}
        />
        <Label
          text={definition}
          maxLines={lineCount}
          style={styles.definition}
        />
        {exampleLineCount > 0 && (
          <Label
            text={i18n.t('widget:example', { example })}
            maxLines={exampleLineCount}
            style={styles.example}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

/** The bitmap has a fixed size, so scaled text would be clipped. */
function Label(props: TextWidgetProps) {
  return (
    <TextWidget
      allowFontScaling={false}
      maxLines={1}
      truncate="END"
      {...props}
    />
  );
}

const createStyles = (colors: WidgetColors, isMedium: boolean) =>
  ({
    widget: {
      width: 'match_parent',
      height: 'match_parent',
      justifyContent: 'space-between',
      padding: spacing.lg,
      borderRadius: radii.panel,
      backgroundColor: colors.background,
    },
    header: {
      width: 'match_parent',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    title: {
      ...fonts.semibold,
      fontSize: 11,
      letterSpacing: 0.4,
      color: colors.secondaryText,
    },
    logo: { width: LOGO_SIZE, height: LOGO_SIZE },
    content: { width: 'match_parent' },
    word: {
      ...fonts.bold,
      width: 'match_parent',
      height: WORD_HEIGHT,
      fontSize: 26,
      adjustsFontSizeToFit: true,
      color: colors.text,
    },
    definition: {
      ...fonts.regular,
      fontSize: isMedium ? 15 : 13,
      lineHeight: LINE_HEIGHT,
      color: colors.text,
    },
    example: {
      ...fonts.regular,
      marginTop: 2,
      fontSize: 13,
      lineHeight: LINE_HEIGHT,
      color: colors.secondaryText,
    },
  }) satisfies Record<string, FlexWidgetStyle | TextWidgetStyle>;
