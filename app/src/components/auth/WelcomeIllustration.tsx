import { formatWon } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { colors, radius, shadows, spacing, tones } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Icon, IconTile, Pill, ThemeProvider, type IconName } from '../common';
import { CoatDrawing } from './CoatDrawing';

const CANVAS_WIDTH = 360;
const CANVAS_HEIGHT = 330;
const MAX_SCALE = 1.15;
const RING_DIAMETERS = [280, 390, 510];
const PICTURED_PRICE_KRW = 129_000;

function ChatBubble({
  icon,
  iconColor,
  text,
}: {
  icon: IconName;
  iconColor: string;
  text: string;
}): ReactElement {
  return (
    <View style={styles.bubble}>
      <Icon name={icon} size={15} color={iconColor} />
      <AppText variant="caption" weight="medium" allowFontScaling={false}>
        {text}
      </AppText>
    </View>
  );
}

/** A broadcast with its chat and an order arriving. It is laid out at a fixed size and scaled to the free space. */
export function WelcomeIllustration(): ReactElement {
  const { auth, common } = useStrings();
  const [scale, setScale] = useState(0);

  function fitCanvas({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(MAX_SCALE, layout.width / CANVAS_WIDTH, layout.height / CANVAS_HEIGHT));
  }

  return (
    <View style={styles.area} onLayout={fitCanvas} aria-hidden>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        {RING_DIAMETERS.map((diameter, index) => (
          <View
            key={diameter}
            style={[styles.ring, { width: diameter, height: diameter, opacity: 0.5 - index * 0.15 }]}
          />
        ))}
        <ThemeProvider name="light">
          <View style={styles.stream}>
            <View style={StyleSheet.absoluteFill}>
              <CoatDrawing />
            </View>
            <Pill label={common.live} tone="live" />
            <View style={styles.product}>
              <AppText variant="pill" weight="medium" color="body" allowFontScaling={false}>
                {auth.illustration.productName}
              </AppText>
              <AppText variant="subtitle" weight="bold" color="primary" allowFontScaling={false}>
                {formatWon(PICTURED_PRICE_KRW)}
              </AppText>
            </View>
          </View>
          <View style={styles.firstBubble}>
            <ChatBubble icon="logo-youtube" iconColor={colors.live} text={auth.illustration.firstChat} />
          </View>
          <View style={styles.secondBubble}>
            <ChatBubble
              icon="storefront"
              iconColor={tones.accent.foreground}
              text={auth.illustration.secondChat}
            />
          </View>
          <View style={styles.commission}>
            <AppText variant="headline" weight="bold" color="primary" allowFontScaling={false}>
              0%
            </AppText>
            <AppText variant="pill" color="primary" allowFontScaling={false} style={styles.commissionLabel}>
              {auth.illustration.commission}
            </AppText>
          </View>
          <View style={styles.order}>
            <IconTile icon="checkmark" tone="success" size={30} isRound />
            <View>
              <AppText variant="pill" weight="medium" color="secondary" allowFontScaling={false}>
                {auth.illustration.newOrder}
              </AppText>
              <AppText variant="label" weight="bold" color="success" allowFontScaling={false}>
                +{formatWon(PICTURED_PRICE_KRW)}
              </AppText>
            </View>
          </View>
        </ThemeProvider>
      </View>
    </View>
  );
}

const floatingCard = {
  flexDirection: 'row',
  alignItems: 'center',
  borderRadius: radius.card,
  backgroundColor: colors.white,
  boxShadow: shadows.overlay,
} as const;

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: 150,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  canvas: {
    position: 'absolute',
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', borderRadius: radius.round, backgroundColor: colors.translucentWhite },
  stream: {
    width: 182,
    height: 296,
    justifyContent: 'space-between',
    padding: 10,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    transform: [{ rotate: '-4deg' }],
  },
  product: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  bubble: {
    ...floatingCard,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomLeftRadius: spacing.xs,
  },
  firstBubble: { position: 'absolute', left: 20, top: 84 },
  secondBubble: { position: 'absolute', left: 12, top: 192 },
  commission: {
    position: 'absolute',
    right: 34,
    top: 14,
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentOnDark,
    boxShadow: shadows.overlay,
    transform: [{ rotate: '10deg' }],
  },
  commissionLabel: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  order: {
    ...floatingCard,
    position: 'absolute',
    right: 10,
    top: 196,
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
});
