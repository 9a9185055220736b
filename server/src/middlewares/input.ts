import { plainToInstance, type ClassConstructor } from 'class-transformer';
import { validateSync, type ValidationError } from 'class-validator';
import type { Request } from 'express';
import { createParamDecorator } from 'routing-controllers';

import { invalidInput, type ApiError } from '../utils/apiError';

const MAX_DEPTH = 8;

/** Checks untrusted JSON against a DTO class and drops fields that it does not declare. */
export function parseInput<T extends object>(dto: ClassConstructor<T>, input: unknown): T {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    throw invalidInput('body', 'must be a JSON object');
  }
  refuseUnstorable(input, []);
  const parsed = plainToInstance(dto, input);
  const [fault] = validateSync(parsed, { whitelist: true, stopAtFirstError: true });
  if (fault) throw refusalFor(fault, fault.property);
  return parsed;
}

/** PostgreSQL cannot store U+0000; class-transformer crashes on a `constructor` key or deep nests. */
function refuseUnstorable(value: unknown, path: string[]): void {
  if (typeof value === 'string' && value.includes('\0')) {
    throw invalidInput(path.join('.'), 'must not contain the null character');
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length > MAX_DEPTH) throw invalidInput(path.join('.'), 'is nested too deeply');
  for (const [key, inner] of Object.entries(value)) {
    if (key === 'constructor') throw invalidInput([...path, key].join('.'), 'is not a field');
    refuseUnstorable(inner, [...path, key]);
  }
}

function refusalFor(fault: ValidationError, field: string): ApiError {
  const [problem] = Object.values(fault.constraints ?? {});
  const inner = fault.children?.[0];
  if (!problem && inner) return refusalFor(inner, `${field}.${inner.property}`);
  return invalidInput(
    field,
    problem?.replace(new RegExp(`^${fault.property} `), '') ?? 'is not valid',
  );
}

function validating(part: 'body' | 'query' | 'params') {
  return (dto: ClassConstructor<object>) =>
    createParamDecorator({ value: ({ request }) => parseInput(dto, (request as Request)[part]) });
}

// routing-controllers' own decorators need type metadata, which tsx and esbuild do not emit.
export const ValidBody = validating('body');
export const ValidQuery = validating('query');
export const ValidParams = validating('params');
