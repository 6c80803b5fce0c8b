import { vinSchema, vrmSchema } from '@keyrail/domain/schemas/fields';
import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { z } from 'zod/v3';

const vrmPathSchema = z.object({ vrm: vrmSchema });
const vinPathSchema = z.object({ vin: vinSchema });

export const lookUpVrm = async (request, response) => {
  const { vrm } = parseInput(vrmPathSchema, request.params);
  response.json(await request.context.registry.lookUpVrm(vrm));
};

export const lookUpVin = async (request, response) => {
  const { vin } = parseInput(vinPathSchema, request.params);
  response.json(await request.context.registry.lookUpVin(vin));
};
