import { getPurgeTimeMs } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import { ListGroup, ListRow, Pill, SectionTitle } from '../common';
import { StatementSettingsSheet } from './StatementSettingsSheet';

export function OwnerSettings(): ReactElement {
  const { common, settings, plans, staff } = useStrings();
  const navigation = useNavigation();
  const store = useStore();
  const { formatFullDate } = useDateFormat();
  const [isStatementSheetVisible, setIsStatementSheetVisible] = useState(false);
  const paymentMethods = [
    store.bank_account && common.payMethods.bank_transfer,
    store.card_payment_url && common.payMethods.card_external,
  ].filter(Boolean);
  const setUpPill = <Pill label={settings.setUp} tone="warning" />;

  return (
    <>
      <SectionTitle title={settings.sections.store} />
      <ListGroup>
        <ListRow
          icon="color-palette-outline"
          tone="pink"
          title={settings.branding.title}
          subtitle={settings.branding.subtitle}
          onPress={() => navigation.navigate('Branding')}
        />
        <ListRow
          icon="card-outline"
          tone="success"
          title={settings.payment.title}
          subtitle={paymentMethods.join(' · ') || settings.payment.subtitle}
          trailing={paymentMethods.length === 0 ? setUpPill : undefined}
          onPress={() => navigation.navigate('PaymentSettings')}
        />
        <ListRow
          icon="document-text-outline"
          tone="info"
          title={settings.business.title}
          subtitle={settings.business.subtitle}
          trailing={store.business_details ? undefined : setUpPill}
          onPress={() => navigation.navigate('BusinessDetails')}
        />
        <ListRow
          icon="globe-outline"
          tone="violet"
          title={settings.customDomain}
          subtitle={store.custom_domain?.hostname ?? settings.customDomainHint}
          onPress={() => navigation.navigate('CustomDomain')}
        />
      </ListGroup>

      <SectionTitle title={settings.sections.management} />
      <ListGroup>
        <ListRow
          icon="ribbon-outline"
          tone="accent"
          title={settings.plan}
          subtitle={settings.planSummary(plans.tierNames[store.plan_tier], store.viewer_cap)}
          onPress={() => navigation.navigate('Plans')}
        />
        <ListRow
          icon="people-outline"
          tone="primary"
          title={staff.title}
          subtitle={staff.subtitle}
          onPress={() => navigation.navigate('Staff')}
        />
        <ListRow
          icon="mail-outline"
          tone="info"
          title={settings.statements.title}
          subtitle={store.statement_email}
          onPress={() => setIsStatementSheetVisible(true)}
        />
      </ListGroup>

      <SectionTitle title={settings.sections.data} />
      <ListGroup>
        <ListRow
          icon="download-outline"
          tone="success"
          title={settings.export.title}
          subtitle={settings.export.subtitle}
          onPress={() => navigation.navigate('DataExport')}
        />
        <ListRow
          icon="trash-outline"
          isDestructive
          title={settings.deletion.title}
          subtitle={
            store.deletion_requested_at === null
              ? settings.deletion.subtitle
              : settings.deletion.scheduledFor(formatFullDate(getPurgeTimeMs(store.deletion_requested_at)))
          }
          onPress={() => navigation.navigate('DeleteStore')}
        />
      </ListGroup>
      {isStatementSheetVisible && (
        <StatementSettingsSheet onClose={() => setIsStatementSheetVisible(false)} />
      )}
    </>
  );
}
