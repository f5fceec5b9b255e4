// Declares a callable for both the app and the functions.
import type { ZodType, ZodTypeDef } from 'zod/v3';
import type { CallableContract } from '../../types/backend';

export function defineCallable<Response = void>() {
  return <Request>(
    name: string,
    requestSchema: ZodType<Request, ZodTypeDef, Request>,
  ): CallableContract<Request, Response> => ({ name, requestSchema });
}
