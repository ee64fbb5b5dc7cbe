import {
  MAX_MEMBER_NAME_LENGTH,
  MINUTE_MS,
  type BuyerProfile,
  type JoinStoreRequest,
  type Member,
  type SendBuyerCodeRequest,
  type UpdateBuyerRequest,
  type VerifyBuyerRequest,
  type VerifyBuyerResponse,
} from '@dangol/domain';
import { Hono } from 'hono';
import { z } from 'zod';
import { getCollection } from '../../core/documents';
import { requirePhoneNumber } from '../../core/phoneNumber';
import { createInstanceRateLimiter, type RateLimit } from '../../core/rateLimit';
import type { ServerContext } from '../../core/serverContext';
import { consumeVerificationCode, sendVerificationCode } from '../../verification/verificationCodes';
import { endSession, requireSessionMember, startSession } from '../buyerSession';
import { createJoinToken, findMemberByPhone, joinStore } from '../joinStore';
import { getRequestLanguage } from '../requestLanguage';
import type { StoreEnv } from '../storeSite';
import { createTextSchema, getBuyerAddress, readJsonBody } from './requestInput';

const JOIN_LIMIT: RateLimit = { name: 'buyer_join', maxRequests: 120, windowMs: MINUTE_MS };

const phoneNumberSchema = z.string().max(40);
const sendCodeSchema: z.ZodType<SendBuyerCodeRequest> = z.strictObject({ phoneNumber: phoneNumberSchema });
const verifySchema: z.ZodType<VerifyBuyerRequest> = z.strictObject({
  phoneNumber: phoneNumberSchema,
  code: z.string().trim().max(20),
});
const joinSchema: z.ZodType<JoinStoreRequest> = z.strictObject({
  joinToken: z.string().max(1000),
  name: createTextSchema(1, MAX_MEMBER_NAME_LENGTH),
  hasConsented: z.literal(true),
  isLoyalOptIn: z.boolean(),
  inviteCode: z.string().trim().max(40).nullable(),
});
const updateSchema: z.ZodType<UpdateBuyerRequest> = z.strictObject({ isLoyalOptIn: z.boolean() });

function toBuyerProfile(member: Member): BuyerProfile {
  return {
    id: member.id,
    name: member.name,
    maskedPhone: member.phone_masked,
    points: member.points,
    inviteCode: member.invite_code,
    isLoyalOptIn: member.loyal_opt_in,
  };
}

export function createMemberRoutes(context: ServerContext): Hono<StoreEnv> {
  const limitJoins = createInstanceRateLimiter(JOIN_LIMIT);
  const routes = new Hono<StoreEnv>();

  routes.post('/codes', async (route) => {
    const { store } = route.env;
    const request = await readJsonBody(route, sendCodeSchema);
    await sendVerificationCode(
      context,
      { storeId: store.id, phoneNumber: requirePhoneNumber(request.phoneNumber) },
      {
        senderName: store.name,
        language: getRequestLanguage(route, store.language),
        ipAddress: getBuyerAddress(context, route),
      },
    );
    return route.json({});
  });

  routes.post('/verify', async (route) => {
    const storeId = route.env.store.id;
    const request = await readJsonBody(route, verifySchema);
    const phoneNumber = requirePhoneNumber(request.phoneNumber);
    await consumeVerificationCode(context, { storeId, phoneNumber }, request.code);
    const member = await findMemberByPhone(context, storeId, phoneNumber);
    if (member) startSession(context, route, member);
    const joinToken = member ? null : createJoinToken(context, storeId, phoneNumber);
    return route.json({ joinToken } satisfies VerifyBuyerResponse);
  });

  routes.post('/join', async (route) => {
    limitJoins(getBuyerAddress(context, route), context.clock.getNowMs());
    const member = await joinStore(context, route.env.store.id, await readJsonBody(route, joinSchema));
    startSession(context, route, member);
    return route.json(toBuyerProfile(member));
  });

  routes.post('/sign-out', (route) => {
    endSession(route);
    return route.json({});
  });

  routes.get('/member', async (route) =>
    route.json(toBuyerProfile(await requireSessionMember(context, route))),
  );

  routes.post('/member', async (route) => {
    const member = await requireSessionMember(context, route);
    const { isLoyalOptIn } = await readJsonBody(route, updateSchema);
    await getCollection(context, 'members').doc(member.id).update({ loyal_opt_in: isLoyalOptIn });
    return route.json({ ...toBuyerProfile(member), isLoyalOptIn });
  });

  return routes;
}
