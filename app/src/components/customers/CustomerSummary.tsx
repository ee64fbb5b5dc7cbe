import { formatAddressLines, formatInteger, formatWon, type Member } from '@dangol/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useIsOffline } from '../../hooks/useConnection';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDocument } from '../../hooks/useQuery';
import { useSellerQuery } from '../../hooks/useSellerQuery';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import {
  AppText,
  Banner,
  Button,
  HeroCard,
  IconButton,
  ListGroup,
  ListRow,
  QueryErrorBanner,
  showToast,
} from '../common';

function Metric({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View>
      <AppText variant="metric">{value}</AppText>
      <AppText variant="caption" color="body">
        {label}
      </AppText>
    </View>
  );
}

function ContactRows({ member }: { member: Member }): ReactElement {
  const navigation = useNavigation();
  const { openUrl, shareText } = useServices();
  const {
    common,
    customers: { detail },
    orders,
  } = useStrings();
  const contact = useSellerQuery('getMemberContact', { memberId: member.id });
  const inviter = useDocument('members', member.invited_by).document;
  const { phoneNumber, address } = contact.output ?? {};

  function showDeviceError(): void {
    showToast(common.errors.unknown, 'error');
  }

  return (
    <>
      <QueryErrorBanner query={contact} />
      <ListGroup>
        <ListRow
          icon="phone-portrait-outline"
          tone="success"
          title={phoneNumber ?? member.phone_masked}
          subtitle={detail.phone}
          trailing={
            phoneNumber && (
              <IconButton
                icon="call-outline"
                variant="tint"
                label={detail.call}
                onPress={() => void openUrl(`tel:${phoneNumber.replace(/\s/g, '')}`).catch(showDeviceError)}
              />
            )
          }
        />
        {address && (
          <ListRow
            icon="location-outline"
            tone="violet"
            title={`(${address.postalCode}) ${formatAddressLines(address)}`}
            subtitle={detail.address}
          />
        )}
        <ListRow
          icon="gift-outline"
          tone="pink"
          title={member.invite_code}
          subtitle={detail.inviteCode}
          trailing={
            <IconButton
              icon="share-outline"
              variant="tint"
              label={detail.shareInviteCode}
              onPress={() => void shareText(member.invite_code).catch(showDeviceError)}
            />
          }
        />
        {inviter && (
          <ListRow
            icon="people-outline"
            tone="info"
            title={inviter.name || orders.erasedCustomer}
            subtitle={detail.invitedBy}
            onPress={() => navigation.dispatch(StackActions.push('CustomerDetail', { memberId: inviter.id }))}
          />
        )}
      </ListGroup>
    </>
  );
}

interface CustomerSummaryProps {
  member: Member;
  /** Omitted when the user may not adjust this member's points. */
  onAdjustPoints?: () => void;
}

export function CustomerSummary({ member, onAdjustPoints }: CustomerSummaryProps): ReactElement {
  const { customers } = useStrings();
  const { detail } = customers;
  const { formatFullDate } = useDateFormat();
  const isOffline = useIsOffline();
  return (
    <>
      <HeroCard style={styles.hero}>
        <View>
          <AppText variant="bodySmall" color="body">
            {detail.totalSpent}
          </AppText>
          <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatWon(member.total_spent_krw)}
          </AppText>
        </View>
        <View style={styles.metrics}>
          <Metric label={detail.paidOrders} value={formatInteger(member.paid_order_count)} />
          <Metric label={detail.points} value={customers.points(member.points)} />
          {onAdjustPoints && (
            <Button
              label={customers.adjust.title}
              size="small"
              isDisabled={isOffline}
              onPress={onAdjustPoints}
              style={styles.adjustButton}
            />
          )}
        </View>
      </HeroCard>
      {member.points < 0 && <Banner tone="warning" message={detail.negativeBalance} />}
      {member.erased_at === null ? (
        <ContactRows member={member} />
      ) : (
        <Banner
          tone="neutral"
          icon="shield-checkmark-outline"
          message={detail.erasedOn(formatFullDate(member.erased_at))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md },
  metrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  adjustButton: { marginLeft: 'auto' },
});
