import {
  canEditOrderAddress,
  canEditOrderTracking,
  formatAddressLines,
  getCarrierName,
  type Order,
  type ShippingAddress,
} from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useIsOffline } from '../../hooks/useConnection';
import { useDocument } from '../../hooks/useQuery';
import { useSellerQuery } from '../../hooks/useSellerQuery';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import { Avatar, IconButton, ListGroup, ListRow, QueryErrorBanner, SectionTitle } from '../common';
import { AddressSheet } from './AddressSheet';
import { TrackingSheet } from './TrackingSheet';

/** The customer, payment and shipping sections. The phone and address are fetched, and never cached. */
export function OrderContactSections({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const { common, orders } = useStrings();
  const { detail } = orders;
  const language = useLanguage();
  const isOffline = useIsOffline();
  const contact = useSellerQuery('getOrderContact', { orderId: order.id }, order.address_enc);
  const broadcast = useDocument('broadcasts', order.broadcast_id).document;
  const [editedAddress, setEditedAddress] = useState<ShippingAddress | null>(null);
  const [isEditingTracking, setIsEditingTracking] = useState(false);

  const address = contact.output?.address;
  const isErased = order.member_name === '';
  const canEditTracking = canEditOrderTracking(order.state) && !isErased;

  function describeAddress(): string | undefined {
    if (address) return `(${address.postalCode}) ${formatAddressLines(address)}`;
    if (isErased) return detail.contactErased;
    if (isOffline) return detail.contactOffline;
    return contact.isLoading ? common.loading : undefined;
  }

  return (
    <>
      <SectionTitle title={detail.customerAndPayment} />
      <ListGroup>
        <ListRow
          leading={<Avatar name={order.member_name} size={40} />}
          title={order.member_name || orders.erasedCustomer}
          subtitle={contact.output?.phoneNumber ?? order.phone_masked}
          onPress={() => navigation.navigate('CustomerDetail', { memberId: order.member_id })}
        />
        <ListRow
          icon={order.pay_method === 'bank_transfer' ? 'business-outline' : 'card-outline'}
          tone="success"
          title={common.payMethods[order.pay_method]}
          subtitle={order.depositor_name ? `${detail.depositorName}: ${order.depositor_name}` : undefined}
        />
        {broadcast && (
          <ListRow
            icon="videocam-outline"
            tone="danger"
            title={broadcast.title}
            subtitle={detail.orderedDuring}
          />
        )}
      </ListGroup>

      <SectionTitle title={detail.shipping} />
      <QueryErrorBanner query={contact} />
      <ListGroup>
        <ListRow
          icon="location-outline"
          tone="violet"
          title={address?.recipientName ?? detail.address}
          subtitle={describeAddress()}
          trailing={
            address &&
            canEditOrderAddress(order.state) && (
              <IconButton
                icon="create-outline"
                variant="tint"
                label={detail.editAddress}
                isDisabled={isOffline}
                onPress={() => setEditedAddress(address)}
              />
            )
          }
        />
        {order.tracking_number !== null && (
          <ListRow
            icon="cube-outline"
            tone="accent"
            title={order.tracking_number}
            subtitle={getCarrierName(order.carrier, language)}
            trailing={
              canEditTracking && (
                <IconButton
                  icon="create-outline"
                  variant="tint"
                  label={detail.editTracking}
                  isDisabled={isOffline}
                  onPress={() => setIsEditingTracking(true)}
                />
              )
            }
          />
        )}
        {order.tracking_number === null && canEditTracking && (
          <ListRow
            icon="cube-outline"
            tone="accent"
            title={detail.addTracking}
            isDisabled={isOffline}
            onPress={() => setIsEditingTracking(true)}
          />
        )}
      </ListGroup>

      {editedAddress && (
        <AddressSheet
          orderId={order.id}
          initialAddress={editedAddress}
          onClose={() => setEditedAddress(null)}
        />
      )}
      {isEditingTracking && <TrackingSheet order={order} onClose={() => setIsEditingTracking(false)} />}
    </>
  );
}
