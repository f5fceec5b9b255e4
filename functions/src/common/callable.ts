// Builds callables from contracts: request validation, the device session check and translatable refusals.
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { AppError, type ErrorReason } from '../../../src/domain/common/errors';
import type { CallableContract } from '../../../src/types/backend';
import { readDocument } from './database';

export interface Caller {
  userId: string;
  deviceId: string;
}

type Callable<Response> = CallableFunction<unknown, Promise<Response>>;

/** A callable without a session check. An `AppError` from `handler` reaches the client with its reason. */
export function createPublicCallable<Request, Response>(
  contract: CallableContract<Request, Response>,
  handler: (request: Request, context: CallableRequest) => Promise<Response>,
  options: CallableOptions = {},
): Callable<Response> {
  return onCall(options, async (context) => {
    const result = contract.requestSchema.safeParse(context.data);
    if (!result.success) {
      const message = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
      throw new HttpsError('invalid-argument', message, {
        reason: 'common.errors.invalidRequest' satisfies ErrorReason,
      });
    }
    try {
      return await handler(result.data, context);
    } catch (error) {
      if (!(error instanceof AppError)) {
        logError(`${contract.name} failed`, error);
        throw new HttpsError('internal', 'Internal error', {
          reason: 'common.errors.serverFault' satisfies ErrorReason,
        });
      }
      const code = error.reason === 'common.errors.signedOut' ? 'unauthenticated' : 'failed-precondition';
      throw new HttpsError(code, error.message, { reason: error.reason });
    }
  });
}

async function authenticateCaller({ auth }: CallableRequest): Promise<Caller> {
  const deviceId: unknown = auth?.token.deviceId;
  if (auth && typeof deviceId === 'string') {
    const session = await readDocument<{ userId: string }>(`deviceSessions/${deviceId}`);
    if (session?.userId === auth.uid) return { userId: auth.uid, deviceId };
  }
  throw new AppError('common.errors.signedOut', `deviceId ${String(deviceId)} has no device session`);
}

export function createSessionCallable<Request, Response>(
  contract: CallableContract<Request, Response>,
  handler: (request: Request, caller: Caller) => Promise<Response>,
  options?: CallableOptions,
): Callable<Response> {
  return createPublicCallable(
    contract,
    async (request, context) => handler(request, await authenticateCaller(context)),
    options,
  );
}
