import type { Language } from '../common';
import type { AlertKind } from './index';

export interface AlertText {
  title: string;
  body: string;
}

// An alert stores the platform's English name, and the Korean app writes it in Hangul.
const KOREAN_PLATFORM_NAMES: Record<string, string> = { YouTube: '유튜브', Facebook: '페이스북' };

// Kept in the domain because the push notification and the app's alert list show the same words.
const ALERT_TEXTS: Record<Language, Record<AlertKind, (subject: string) => AlertText>> = {
  en: {
    channel_error: (platform) => ({
      title: `${platform} needs you`,
      body: `Open Channels to reconnect ${platform}. Your store keeps running.`,
    }),
    broadcast_failed: (title) => ({
      title: 'A broadcast did not start',
      body: `No video arrived for “${title}”. You can reschedule it.`,
    }),
    broadcast_idle_ended: (title) => ({
      title: 'Broadcast ended',
      body: `“${title}” had no video for 10 minutes. Its settlement is ready.`,
    }),
    replay_failed: (title) => ({
      title: 'Replay not saved',
      body: `The replay of “${title}” could not be saved. You can retry it.`,
    }),
    statement_failed: (title) => ({
      title: 'Statement not delivered',
      body: `The statement for “${title}” could not be e-mailed. Check the address and resend it.`,
    }),
    store_suspended: (name) => ({
      title: 'Choose a plan to go live',
      body: `The plan of ${name} has ended. Your products and orders are safe.`,
    }),
    payment_failed: (name) => ({
      title: 'Plan payment failed',
      body: `The plan of ${name} could not be renewed. Check your payment method.`,
    }),
  },
  ko: {
    channel_error: (platform) => ({
      title: `${KOREAN_PLATFORM_NAMES[platform] ?? platform} 연결을 확인해 주세요`,
      body: '채널 메뉴에서 계정을 다시 연결해 주세요. 스토어는 정상 운영 중이에요.',
    }),
    broadcast_failed: (title) => ({
      title: '방송이 시작되지 않았어요',
      body: `‘${title}’ 방송 영상이 들어오지 않았어요. 다시 예약할 수 있어요.`,
    }),
    broadcast_idle_ended: (title) => ({
      title: '방송이 자동 종료됐어요',
      body: `‘${title}’ 방송 영상이 10분 동안 끊겼어요. 정산서를 확인해 주세요.`,
    }),
    replay_failed: (title) => ({
      title: '다시보기를 저장하지 못했어요',
      body: `‘${title}’ 다시보기 저장을 다시 시도해 주세요.`,
    }),
    statement_failed: (title) => ({
      title: '정산서를 보내지 못했어요',
      body: `이메일 주소를 확인한 뒤 ‘${title}’ 정산서를 다시 보내 주세요.`,
    }),
    store_suspended: (name) => ({
      title: '방송하려면 요금제를 선택해 주세요',
      body: `${name} 이용 기간이 끝났어요. 상품과 주문은 그대로 보관돼요.`,
    }),
    payment_failed: (name) => ({
      title: '요금제 결제에 실패했어요',
      body: `${name} 요금제를 연장하지 못했어요. 결제 수단을 확인해 주세요.`,
    }),
  },
};

export function getAlertText(kind: AlertKind, subject: string, language: Language): AlertText {
  return ALERT_TEXTS[language][kind](subject);
}
