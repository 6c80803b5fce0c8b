import Notice from './Notice.js';

/** Shows the failure of `action`, a result of useAction, unless its fields show it. */
const FormErrorNotice = ({ action: { error, fieldErrors } }) => {
  if (!error || Object.keys(fieldErrors).length > 0) return null;
  return <Notice type="error" message={error.message} />;
};

export default FormErrorNotice;
