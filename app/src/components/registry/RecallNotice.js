import Notice from '../feedback/Notice.js';

const RecallNotice = () => (
  <Notice
    type="warning"
    title="Outstanding recall"
    message="Book the repair with a main dealer before this car is sold."
  />
);

export default RecallNotice;
