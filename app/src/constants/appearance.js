export const STAGE_TONES = {
  arrived: 'amber',
  in_prep: 'blue',
  ready: 'green',
  sold: 'charcoal',
  archived: 'grey',
};

export const TASK_STATUS_TONES = {
  todo: 'amber',
  in_progress: 'blue',
  done: 'green',
  not_needed: 'grey',
};

export const TASK_TYPE_ICONS = {
  mpc: 'build',
  photos: 'photo-camera',
  valet: 'local-car-wash',
  bodywork: 'format-paint',
};

export const DEADLINE_TONES = { missed: 'red', soon: 'amber', later: 'blue' };
