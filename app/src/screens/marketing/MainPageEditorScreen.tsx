import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  AppText,
  FormScreen,
  QueryFallback,
  Screen,
  SectionTitle,
  showToast,
  SkeletonList,
} from '../../components/common';
import { MainPagePreview } from '../../components/marketing/MainPagePreview';
import { SectionOrderList } from '../../components/marketing/SectionOrderList';
import { spacing } from '../../constants';
import { useMainPageEditor } from '../../hooks/marketing/useMainPageEditor';
import { useOpenStore } from '../../hooks/marketing/useOpenStore';
import { useIsOffline } from '../../hooks/useConnection';
import { useStrings } from '../../hooks/useStrings';

export function MainPageEditorScreen(): ReactElement {
  const { mainPage: strings, viewStore } = useStrings().marketing;
  const isOffline = useIsOffline();
  const { openStore, isDisabled: isOpenStoreDisabled } = useOpenStore();
  const [isDragging, setIsDragging] = useState(false);
  const { query, sections, form, moveSection, setVisible } = useMainPageEditor(() =>
    showToast(strings.savedToast),
  );
  const headerProps = { title: strings.title, subtitle: strings.summary, cachedAtMs: query.cachedAtMs };

  if (sections.length === 0) {
    return (
      <Screen {...headerProps}>
        <QueryFallback query={query} skeleton={<SkeletonList rowCount={4} />} />
      </Screen>
    );
  }
  return (
    <FormScreen {...headerProps} form={form} isSubmitDisabled={!form.isDirty} isScrollable={false}>
      <ScrollView scrollEnabled={!isDragging} contentContainerStyle={styles.content}>
        <AppText variant="bodySmall" color="secondary">
          {strings.sectionsHint}
        </AppText>
        <SectionOrderList
          sections={sections}
          isDisabled={isOffline || form.isSubmitting}
          onMove={moveSection}
          onVisibleChange={setVisible}
          onDraggingChange={setIsDragging}
        />
        <SectionTitle
          title={strings.preview}
          action={{ label: viewStore, isDisabled: isOpenStoreDisabled, onPress: openStore }}
        />
        <MainPagePreview sections={sections} />
      </ScrollView>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.listGap, padding: spacing.gutter },
});
