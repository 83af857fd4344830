import { ROLE_LABELS } from '@kelpie/rules/users/userLabels';
import Card from '../../../Control/Card';
import EmailField from '../../../Control/EmailField';
import FormField from '../../../Control/FormField';
import SelectField from '../../../Control/SelectField';
import SwitchRow from '../../../Control/SwitchRow';

const ROLE_OPTIONS = [
  {
    value: 'tech',
    label: ROLE_LABELS.tech,
    subtitle: 'Works on their own and unassigned tickets',
  },
  {
    value: 'admin',
    label: ROLE_LABELS.admin,
    subtitle: 'Sees every ticket, and manages users and money',
  },
];

const UserFields = ({ form: { control, setFocus } }) => (
  <>
    <FormField
      control={control}
      name="name"
      label="Name"
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="next"

      onSubmitEditing={() => setFocus('email')}
    />
    <FormField
      control={control}
      name="email"
      as={EmailField}
      label="Email"
      hint="Sign-in codes go here, so use an address that only they read."
      autoComplete="off"
    />
    <FormField
      control={control}
      name="role"
      as={SelectField}
      label="Role"
      options={ROLE_OPTIONS}
    />
    <Card isList>
      <FormField
        control={control}
        name="isContractor"
        as={SwitchRow}
        label="Contractor"
        hint="A contract technician can’t browse your customer list."
      />
    </Card>
  </>
);

export default UserFields;
