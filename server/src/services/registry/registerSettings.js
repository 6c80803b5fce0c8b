export const LIVE_DVLA_URL =
  'https://driver-vehicle-licensing.api.gov.uk/vehicle-enquiry/v1/vehicles';
export const LIVE_DVSA_URL = 'https://history.mot.api.gov.uk';

const DVSA_VARIABLES = ['DVSA_CLIENT_ID', 'DVSA_CLIENT_SECRET', 'DVSA_API_KEY', 'DVSA_TOKEN_URL'];

/** A zod refinement. An incomplete set stops the start, instead of silently turning DVSA off. */
export const validateDvsaVariables = (variables, refinement) => {
  const presentName = DVSA_VARIABLES.find((name) => variables[name]);
  if (!presentName) return;
  for (const name of DVSA_VARIABLES.filter((candidate) => !variables[candidate])) {
    refinement.addIssue({
      code: 'custom',
      path: [name],
      message: `is required with ${presentName}`,
    });
  }
};

/** The `dvla` and `dvsa` arguments of createRegistry, from validated environment variables. */
export const groupRegisterSettings = (variables) => {
  const dvla = { url: variables.DVLA_URL, apiKey: variables.DVLA_API_KEY };
  const dvsa = {
    url: variables.DVSA_URL,
    apiKey: variables.DVSA_API_KEY,
    tokenUrl: variables.DVSA_TOKEN_URL,
    clientId: variables.DVSA_CLIENT_ID,
    clientSecret: variables.DVSA_CLIENT_SECRET,
  };
  return { dvla: dvla.apiKey ? dvla : null, dvsa: dvsa.apiKey ? dvsa : null };
};
