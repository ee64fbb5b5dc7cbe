import { getVerificationRecord, type CustomDomain } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Banner, Button, Card, ConfirmDialog, IconTile, Pill, Screen, showToast } from '../common';
import { DnsRecordCard } from './DnsRecordCard';

interface CustomDomainStatusProps {
  domain: CustomDomain;
  routingHostname: string;
}

export function CustomDomainStatus({ domain, routingHostname }: CustomDomainStatusProps): ReactElement {
  const strings = useStrings().customDomain;
  const { openUrl } = useDeviceActions();
  const verification = useSellerAction('verifyCustomDomain', { shouldToastError: false });
  const removal = useSellerAction('removeCustomDomain', { shouldToastError: false });
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const tone = domain.verified ? 'success' : 'warning';

  async function verifyDomain(): Promise<void> {
    if ((await verification.run({})).isSuccess) showToast(strings.verified, 'success');
  }

  async function removeDomain(): Promise<void> {
    if ((await removal.run({})).isSuccess) showToast(strings.removed, 'success');
  }

  const footer = domain.verified ? (
    <Button
      label={strings.openStore}
      icon="open-outline"
      onPress={() => openUrl(`https://${domain.hostname}`)}
    />
  ) : (
    <>
      {verification.errorMessage ? <Banner tone="danger" message={verification.errorMessage} /> : null}
      <Button
        label={strings.verify}
        isLoading={verification.isPending}
        isDisabled={verification.isDisabled}
        onPress={() => void verifyDomain()}
      />
    </>
  );

  return (
    <Screen title={strings.title} subtitle={strings.subtitle} footer={footer}>
      <Card style={styles.summary}>
        <View style={styles.heading}>
          <IconTile icon="globe-outline" tone={tone} />
          <View style={styles.headingTexts}>
            <AppText variant="heading">{domain.hostname}</AppText>
            <Pill label={domain.verified ? strings.connected : strings.pending} tone={tone} />
          </View>
        </View>
        <AppText variant="bodySmall" color="secondary">
          {domain.verified ? strings.connectedMessage : strings.pendingMessage}
        </AppText>
      </Card>
      <DnsRecordCard record={{ type: 'CNAME', name: domain.hostname, value: routingHostname }} />
      {!domain.verified && (
        <>
          <DnsRecordCard record={getVerificationRecord(domain)} />
          <Banner message={strings.providerNote} />
        </>
      )}
      <Button
        label={strings.remove}
        variant="dangerOutline"
        isDisabled={removal.isDisabled}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        icon="globe-outline"
        title={strings.removeTitle}
        message={strings.removeMessage(domain.hostname)}
        confirmLabel={strings.removeConfirm}
        isDestructive
        isLoading={removal.isPending}
        error={removal.errorMessage}
        onConfirm={() => void removeDomain()}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingTexts: { flex: 1, gap: spacing.xs },
});
