/** Imports the engine inside the task, so that a failure to load it rejects that task. */
const runTask = async ({ engineUrl, kind, photo }) => {
  const { readPhoto } = await import(engineUrl);
  return readPhoto({ kind, photo });
};

export default runTask;
