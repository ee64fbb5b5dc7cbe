import { PLATFORM_NAMES } from '@dangol/domain';
import type { FakeServices } from '../fakes/startFakeServices';
import { TRAFFIC_LEVELS, type Simulator } from '../simulator/startSimulator';

/** One row of buttons on the control page. */
export interface ControlSetting {
  label: string;
  choices: readonly string[];
  selectedChoice: string;
  select: (choice: string) => void;
}

function createSetting<Choice extends string>(
  label: string,
  choices: readonly Choice[],
  initialChoice: Choice,
  apply: (choice: Choice) => void,
): ControlSetting {
  const setting: ControlSetting = {
    label,
    choices,
    selectedChoice: initialChoice,
    select(choiceText) {
      const choice = choices.find((candidate) => candidate === choiceText);
      if (!choice) throw new Error(`Unknown choice: label=${label}, choice=${choiceText}`);
      apply(choice);
      setting.selectedChoice = choice;
    },
  };
  return setting;
}

export function createControlSettings(fakes: FakeServices, simulator: Simulator): ControlSetting[] {
  return [
    createSetting('Traffic', TRAFFIC_LEVELS, simulator.getTrafficLevel(), simulator.setTrafficLevel),
    createSetting('Media upload fault', ['none', 'slow', 'fail'], 'none', (fault) =>
      fakes.media.setFault(fault),
    ),
    createSetting('Mail fault', ['none', 'fail'], 'none', (fault) =>
      fakes.inbox.setFailing(fault === 'fail'),
    ),
    createSetting('SMS, push and billing fault', ['none', 'fail'], 'none', (fault) =>
      fakes.gateway.setFailing(fault === 'fail'),
    ),
    ...(['video_a', 'video_b'] as const).map((kind) =>
      createSetting(
        `${PLATFORM_NAMES[kind]} fault`,
        ['none', 'quota', 'throttle', 'outage', 'stall', 'expire tokens'],
        'none',
        (fault) => {
          if (fault === 'expire tokens') fakes.social[kind].expireTokens();
          fakes.social[kind].setFault(fault === 'none' || fault === 'expire tokens' ? null : fault);
        },
      ),
    ),
  ];
}
