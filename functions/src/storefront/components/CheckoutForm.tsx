/** @jsxImportSource hono/jsx */
import {
  formatAddressLines,
  formatWon,
  getPayMethods,
  getPriceRange,
  getVariantLabel,
  isLowStock,
  MAX_ADDRESS_LINE_LENGTH,
  MAX_MEMBER_NAME_LENGTH,
  POSTAL_CODE_PATTERN,
  type Member,
  type Product,
  type ShippingAddress,
} from '@dangol/domain';
import type { FC } from 'hono/jsx';
import { Field, FieldError, FormError, NOT_BLANK_PATTERN } from './Field';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Price } from './Products';
import { useSite, useView } from './viewContext';

interface CheckoutProps {
  product: Product;
  member: Member;
  savedAddress: ShippingAddress | null;
}

/** One choice per variant and not per option, so that any product takes a single tap to specify. */
const VariantChoice: FC<{ product: Product }> = ({ product }) => {
  const { strings } = useView();
  const { minKrw } = getPriceRange(product);
  const hasOneChoice = product.variants.filter((variant) => variant.stock > 0).length === 1;
  return (
    <fieldset class="field">
      <legend>{product.options.map((option) => option.name).join(' / ')}</legend>
      <div class="choices">
        {product.variants.map((variant) => {
          const priceKrw = variant.price_krw ?? product.price_krw;
          return (
            <label class="choice">
              <input
                type="radio"
                name="variantId"
                value={variant.id}
                data-price={priceKrw}
                data-stock={variant.stock}
                disabled={variant.stock === 0}
                checked={hasOneChoice && variant.stock > 0}
                required
              />
              <span>
                {getVariantLabel(variant)}
                {priceKrw > minKrw && <small>+{formatWon(priceKrw - minKrw)}</small>}
                {variant.stock === 0 && <small>{strings.common.soldOut}</small>}
                {isLowStock(variant) && <small>{strings.product.stockLeft(variant.stock)}</small>}
              </span>
            </label>
          );
        })}
      </div>
      <FieldError name="variantId" message={strings.checkout.optionRequired} />
    </fieldset>
  );
};

const QuantityStepper: FC = () => {
  const { checkout } = useView().strings;
  return (
    <div>
      <div class="row">
        <label class="label grow" for="quantity-input">
          {checkout.quantity}
        </label>
        <div class="stepper">
          <button type="button" class="icon-button" data-step="-1" aria-label={checkout.decrease}>
            <Icon name="minus" />
          </button>
          <input
            id="quantity-input"
            name="quantity"
            type="number"
            inputmode="numeric"
            min="1"
            value="1"
            aria-describedby="quantity-error"
            required
          />
          <button type="button" class="icon-button" data-step="1" aria-label={checkout.increase}>
            <Icon name="plus" />
          </button>
        </div>
      </div>
      <FieldError name="quantity" message={checkout.quantityInvalid} />
    </div>
  );
};

const AddressFields: FC<Omit<CheckoutProps, 'product'>> = ({ member, savedAddress }) => {
  const { checkout } = useView().strings;
  const fields = (
    <div class="stack">
      <div class="field-pair">
        <Field
          name="recipientName"
          label={checkout.recipient}
          invalidMessage={checkout.recipientRequired}
          value={savedAddress?.recipientName ?? member.name}
          autocomplete="shipping name"
          maxlength={MAX_MEMBER_NAME_LENGTH}
          pattern={NOT_BLANK_PATTERN}
          required
        />
        <Field
          name="postalCode"
          label={checkout.postalCode}
          invalidMessage={checkout.postalCodeInvalid}
          value={savedAddress?.postalCode}
          inputmode="numeric"
          autocomplete="shipping postal-code"
          pattern={POSTAL_CODE_PATTERN.source}
          required
        />
      </div>
      <Field
        name="addressLine"
        label={checkout.addressLine}
        invalidMessage={checkout.addressRequired}
        value={savedAddress?.addressLine}
        autocomplete="shipping address-line1"
        maxlength={MAX_ADDRESS_LINE_LENGTH}
        pattern={NOT_BLANK_PATTERN}
        required
      />
      <Field
        name="detailLine"
        label={checkout.detailLine}
        value={savedAddress?.detailLine}
        autocomplete="shipping address-line2"
        maxlength={MAX_ADDRESS_LINE_LENGTH}
      />
    </div>
  );
  if (!savedAddress) return fields;
  return (
    <details class="saved-address">
      <summary class="row">
        <span class="column grow">
          <span class="label">
            {checkout.shipping} · {savedAddress.recipientName}
          </span>
          <span class="muted">{formatAddressLines(savedAddress)}</span>
        </span>
        <span class="link">{checkout.change}</span>
      </summary>
      {fields}
    </details>
  );
};

const PaymentFields: FC<{ member: Member }> = ({ member }) => {
  const { checkout, common } = useView().strings;
  return (
    <>
      {member.points > 0 && (
        <Field
          name="pointsToUse"
          label={checkout.points(common.points(member.points))}
          invalidMessage={checkout.pointsInvalid}
          type="number"
          inputmode="numeric"
          min="0"
          placeholder="0"
        >
          <button type="button" class="button button-tint button-small" data-use-all-points>
            {checkout.useAll}
          </button>
        </Field>
      )}
      <fieldset class="field">
        <legend>{checkout.payMethod}</legend>
        <div class="choices">
          {getPayMethods(useSite().store).map((payMethod, index) => (
            <label class="choice">
              <input type="radio" name="payMethod" value={payMethod} checked={index === 0} />
              <span>{checkout.payMethods[payMethod]}</span>
            </label>
          ))}
        </div>
      </fieldset>
      <fieldset data-depositor>
        <Field
          name="depositorName"
          label={checkout.depositor}
          invalidMessage={checkout.depositorRequired}
          value={member.name}
          maxlength={MAX_MEMBER_NAME_LENGTH}
          pattern={NOT_BLANK_PATTERN}
          required
        />
      </fieldset>
    </>
  );
};

export const CheckoutForm: FC<CheckoutProps> = ({ product, member, savedAddress }) => {
  const { checkout } = useView().strings;
  return (
    <form
      class="stack"
      method="post"
      data-checkout={product.id}
      data-price={getPriceRange(product).minKrw}
      data-stock={product.stock}
      data-points={Math.max(member.points, 0)}
      novalidate
    >
      <div class="row">
        <Picture url={product.images[0]} shape="thumbnail" />
        <span class="column grow">
          <span class="two-lines">{product.name}</span>
          <Price product={product} />
        </span>
      </div>
      {product.variants.length > 0 && <VariantChoice product={product} />}
      <QuantityStepper />
      <AddressFields member={member} savedAddress={savedAddress} />
      <PaymentFields member={member} />
      <div class="sheet-footer">
        <FormError />
        <div class="row">
          <p class="column">
            <span class="caption">
              {checkout.total} · <span data-pay-method />
            </span>
            <output class="amount" data-total />
          </p>
          <button type="submit" class="button grow">
            {checkout.submit}
          </button>
        </div>
      </div>
    </form>
  );
};
