import FormField from '../../../Control/FormField';
import { SITE_INPUTS } from '../customerInputs';

/** A form's `siteAddress`, with `hint` under it, and `suburb`. */
const SiteFields = ({ control, hint }) => (
  <>
    <FormField
      control={control}
      name="siteAddress"
      hint={hint}
      {...SITE_INPUTS.siteAddress}
    />
    <FormField control={control} name="suburb" {...SITE_INPUTS.suburb} />
  </>
);

export default SiteFields;
