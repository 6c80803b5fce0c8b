/**
 * A step is one vehicle command before it has ids: `{day, memberKey, type, fields}`. `day` is an
 * offset for the demo calendar. Fields name members by their key in TEAM.
 */
export const createStep = (day, memberKey, type, fields) => ({ day, memberKey, type, fields });

export const addComment = (day, memberKey, text, mentions = []) =>
  createStep(day, memberKey, 'addComment', { text, mentions });

export const addPhoto = (day, memberKey, view, taskType) =>
  createStep(day, memberKey, 'addPhoto', { view, taskType });

export const editVehicle = (day, memberKey, fields) =>
  createStep(day, memberKey, 'editVehicle', fields);

export const moveStage = (day, memberKey, stage) =>
  createStep(day, memberKey, 'moveStage', { stage });

export const updateTask = (day, memberKey, taskType, fields) =>
  createStep(day, memberKey, 'updateTask', { taskType, ...fields });

export const takeKey = (day, memberKey, reason) =>
  createStep(day, memberKey, 'setKeyHolder', { holderId: memberKey, reason });

export const returnKey = (day, memberKey, location) =>
  createStep(day, memberKey, 'setKeyHolder', { holderId: null, location });

export const decideSignoff = (day, fields) => createStep(day, 'manager', 'decideApproval', fields);
