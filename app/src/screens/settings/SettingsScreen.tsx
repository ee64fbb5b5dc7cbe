import { useState, type ReactElement } from 'react';
import { LegalLinks } from '../../components/auth/LegalLinks';
import { Avatar, ListGroup, ListRow, Pill, Screen, SectionTitle } from '../../components/common';
import { AccountGroup } from '../../components/settings/AccountGroup';
import { LanguageSheet } from '../../components/settings/LanguageSheet';
import { OwnerSettings } from '../../components/settings/OwnerSettings';
import { StoreSummaryCard } from '../../components/settings/StoreSummaryCard';
import { useSessionUser, useStaffMember } from '../../hooks/useSession';
import { useLanguage, useStrings } from '../../hooks/useStrings';

export function SettingsScreen(): ReactElement {
  const { common, settings } = useStrings();
  const language = useLanguage();
  const member = useStaffMember();
  const email = useSessionUser()?.email ?? null;
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);

  return (
    <Screen title={settings.title} subtitle={settings.subtitles[member.role]}>
      <StoreSummaryCard />
      {member.role === 'owner' && <OwnerSettings />}
      <SectionTitle title={settings.account.title} />
      <ListGroup>
        <ListRow
          leading={<Avatar name={member.display_name} size={40} />}
          title={member.display_name}
          subtitle={email ?? settings.account.signedInAs(null)}
          isSingleLine
          trailing={<Pill label={common.roles[member.role]} tone="primary" />}
        />
        <ListRow
          icon="language-outline"
          tone="info"
          title={settings.appLanguage}
          value={settings.languageNames[language]}
          onPress={() => setIsLanguageSheetVisible(true)}
        />
      </ListGroup>
      <AccountGroup />
      <LegalLinks />
      <LanguageSheet isVisible={isLanguageSheetVisible} onClose={() => setIsLanguageSheetVisible(false)} />
    </Screen>
  );
}
