import AmountField from '../../../Control/AmountField';
import AppText from '../../../Control/AppText';
import FormField from '../../../Control/FormField';
import SectionTitle from '../../../Control/SectionTitle';
import TimeZoneField from '../Control/TimeZoneField';

const BusinessFields = ({ control }) => (
  <>
    <FormField
      control={control}
      name="name"
      label="Business name"
      autoCapitalize="words"
    />
    <FormField
      control={control}
      name="abn"
      label="ABN"
      hint="Every tax invoice must show it."
      inputMode="numeric"
    />
    <FormField
      control={control}
      name="address"
      label="Address"
      autoCapitalize="words"
      autoComplete="street-address"
    />
    <FormField
      control={control}
      name="phone"
      label="Phone"
      inputMode="tel"
      autoComplete="tel"
    />
    <FormField
      control={control}
      name="timeZone"
      as={TimeZoneField}
      label="Time zone"
      hint="Bookings, timesheets and invoice dates follow it."
    />

    <SectionTitle>Invoices</SectionTitle>
    <FormField
      control={control}
      name="hourlyRateCents"
      as={AmountField}
      label="Hourly rate before GST"
    />
    <FormField
      control={control}
      name="paymentTermsDays"
      label="Days to pay"
      hint="With 0, an invoice is due on the day it is sent."
      inputMode="numeric"
    />

    <SectionTitle>Bank details</SectionTitle>
    <AppText variant="caption" color="muted">
      Invoices show these, so customers can pay by transfer.
    </AppText>
    <FormField
      control={control}
      name="bankAccountName"
      label="Account name"
      autoCapitalize="words"
    />
    <FormField
      control={control}
      name="bankBsb"
      label="BSB"
      inputMode="numeric"
    />
    <FormField
      control={control}
      name="bankAccountNumber"
      label="Account number"
      inputMode="numeric"
    />
  </>
);

export default BusinessFields;
