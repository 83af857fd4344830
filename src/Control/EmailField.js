import TextField from './TextField';

const EmailField = props => (
  <TextField
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export default EmailField;
