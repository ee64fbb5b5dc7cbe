import type { ReactElement } from 'react';
import { AppText, Banner, Button, Divider, FormSection, ProgressBar, Screen } from '../../components/common';
import { ScreenIntroduction } from '../../components/settings/ScreenIntroduction';
import { IconList } from '../../components/settings/IconList';
import { StoreDataCounts } from '../../components/settings/StoreDataCounts';
import { useDataExport } from '../../hooks/settings/useDataExport';
import { useIsOffline } from '../../hooks/useConnection';
import { useSellerQuery } from '../../hooks/useSellerQuery';
import { useStrings } from '../../hooks/useStrings';

export function DataExportScreen(): ReactElement {
  const { common, settings } = useStrings();
  const strings = settings.export;
  const isOffline = useIsOffline();
  const summary = useSellerQuery('getExportSummary', {});
  const { status, exportedRecordCount, errorMessage, start, cancel } = useDataExport();

  const progressFooter = (
    <>
      <AppText variant="label" color="body" aria-live="polite">
        {strings.progress(exportedRecordCount)}
      </AppText>
      <ProgressBar
        progress={exportedRecordCount / (summary.output?.totalRecordCount ?? Infinity)}
        accessibilityLabel={strings.title}
      />
      <Button label={common.cancel} variant="tint" onPress={cancel} />
    </>
  );
  const startFooter = (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      {status === 'finished' && <Banner tone="success" message={strings.finished(exportedRecordCount)} />}
      <Button
        label={errorMessage ? common.retry : strings.start}
        icon="share-outline"
        isDisabled={isOffline}
        onPress={start}
      />
    </>
  );

  return (
    <Screen
      title={strings.title}
      subtitle={strings.subtitle}
      footer={status === 'exporting' ? progressFooter : startFooter}
    >
      <ScreenIntroduction
        icon="download-outline"
        tone="success"
        title={strings.heading}
        message={strings.message}
      />
      <FormSection title={strings.contentsTitle}>
        <StoreDataCounts summary={summary} />
        <Divider />
        <IconList icon="checkmark-circle" tone="success" lines={strings.contents} />
      </FormSection>
      <Banner
        tone="warning"
        icon="lock-closed-outline"
        title={strings.privacyTitle}
        message={strings.privacyMessage}
      />
    </Screen>
  );
}
