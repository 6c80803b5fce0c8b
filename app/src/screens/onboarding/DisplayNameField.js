import TextField from '../../components/inputs/TextField.js';

const DisplayNameField = (fieldProps) => (
  <TextField
    label="Your name"
    placeholder="As your team knows you"
    autoCapitalize="words"
    autoComplete="name"
    autoCorrect={false}
    enterKeyHint="go"
    {...fieldProps}
  />
);

export default DisplayNameField;
