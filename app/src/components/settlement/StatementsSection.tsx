import { formatWon, type Settlement } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStrings } from '../../hooks/useStrings';
import { Divider, ListGroup, ListRow, SectionTitle, Sheet } from '../common';
import { MailStatusRow } from './MailStatusRow';
import { AmountRow, SettlementTotalsTable } from './SettlementTotalsTable';

/** Lists the issued statements. Each opens with its figures as they were sent. */
export function StatementsSection({ settlements }: { settlements: readonly Settlement[] }): ReactElement {
  const strings = useStrings().settlement;
  const { formatDateTime } = useDateFormat();
  const [openSettlementId, setOpenSettlementId] = useState<string | null>(null);
  const openSettlement = settlements.find(({ id }) => id === openSettlementId);

  return (
    <>
      <SectionTitle title={strings.statements} />
      <ListGroup>
        {settlements.map((settlement) => (
          <ListRow
            key={settlement.id}
            icon="document-text-outline"
            title={strings.statementName(settlement.revision)}
            subtitle={formatDateTime(settlement.created_at)}
            value={formatWon(settlement.net_krw)}
            onPress={() => setOpenSettlementId(settlement.id)}
          />
        ))}
      </ListGroup>
      {openSettlement && (
        <Sheet
          isVisible
          title={strings.statementName(openSettlement.revision)}
          onClose={() => setOpenSettlementId(null)}
        >
          <View style={styles.details}>
            <SettlementTotalsTable totals={openSettlement} />
            <AmountRow
              label={strings.labels.received}
              amountKrw={openSettlement.received_krw}
              amountColor="secondary"
            />
            <AmountRow
              label={strings.labels.pending}
              amountKrw={openSettlement.pending_krw}
              amountColor="secondary"
            />
            <Divider />
            <MailStatusRow settlement={openSettlement} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.sm } });
