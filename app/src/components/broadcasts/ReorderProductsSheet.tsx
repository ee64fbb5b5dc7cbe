import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, lightTheme, radius, spacing } from '../../constants';
import type { FeaturedProduct } from '../../hooks/broadcasts/useBroadcastForm';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Button, Icon, Sheet, Thumbnail, Touchable, type IconName } from '../common';

interface ReorderProductsSheetProps {
  isVisible: boolean;
  featuredProducts: readonly FeaturedProduct[];
  onChange: (productIds: string[]) => void;
  onClose: () => void;
}

interface ToolButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function ToolButton({ icon, label, isDisabled, onPress }: ToolButtonProps): ReactElement {
  const color = isDisabled ? 'disabled' : 'primary';
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.tool}>
      <Icon name={icon} color={lightTheme[color]} />
      <AppText variant="caption" weight="medium" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The buttons stay in the footer, so that repeated taps move the same product without moving the finger. */
export function ReorderProductsSheet({
  isVisible,
  featuredProducts,
  onChange,
  onClose,
}: ReorderProductsSheetProps): ReactElement {
  const { broadcasts, common } = useStrings();
  const strings = broadcasts.form;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const productIds = featuredProducts.map(({ id }) => id);
  const otherIds = productIds.filter((id) => id !== selectedId);
  const selectedIndex = productIds.findIndex((id) => id === selectedId);

  function moveSelection(toIndex: number): void {
    if (selectedId !== null)
      onChange([...otherIds.slice(0, toIndex), selectedId, ...otherIds.slice(toIndex)]);
  }

  function renderProduct({ id, name, imageUrl }: FeaturedProduct, index: number): ReactElement {
    const isSelected = id === selectedId;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={strings.numberedProduct(index + 1, name)}
        onPress={() => setSelectedId(id)}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        <AppText variant="subtitle" color="secondary" align="center" style={styles.position}>
          {index + 1}
        </AppText>
        <Thumbnail url={imageUrl} size={44} />
        <AppText variant="subtitle" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        {isSelected && <Icon name="checkmark-circle" size={22} color={colors.primary} />}
      </Touchable>
    );
  }

  const footer = (
    <>
      <View style={styles.tools}>
        <ToolButton
          icon="push-outline"
          label={strings.moveToTop}
          isDisabled={selectedIndex <= 0}
          onPress={() => moveSelection(0)}
        />
        <ToolButton
          icon="arrow-up"
          label={strings.moveUp}
          isDisabled={selectedIndex <= 0}
          onPress={() => moveSelection(selectedIndex - 1)}
        />
        <ToolButton
          icon="arrow-down"
          label={strings.moveDown}
          isDisabled={selectedIndex < 0 || selectedIndex === productIds.length - 1}
          onPress={() => moveSelection(selectedIndex + 1)}
        />
        <ToolButton
          icon="remove-circle-outline"
          label={strings.remove}
          isDisabled={selectedIndex < 0}
          onPress={() => onChange(otherIds)}
        />
      </View>
      <Button label={common.done} onPress={onClose} />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={strings.reorder}
      onClose={onClose}
      isScrollable={false}
      isTall
      footer={footer}
    >
      <AppText variant="caption" color="secondary" style={styles.hint}>
        {strings.reorderHint}
      </AppText>
      <FlatList
        data={featuredProducts}
        extraData={selectedId}
        renderItem={({ item, index }) => renderProduct(item, index)}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.gutter },
  list: { padding: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.button,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  position: { minWidth: 24 },
  name: { flex: 1 },
  tools: { flexDirection: 'row', gap: spacing.sm },
  tool: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: lightTheme.background,
  },
});
