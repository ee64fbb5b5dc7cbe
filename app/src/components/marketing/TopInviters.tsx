import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../constants';
import { useQuery } from '../../hooks/useQuery';
import { useStrings } from '../../hooks/useStrings';
import { AppText, ListGroup, ListRow, QueryFallback, SkeletonList } from '../common';

const TOP_INVITER_COUNT = 10;
const HIGHLIGHTED_RANK_COUNT = 3;

function RankBadge({ rank }: { rank: number }): ReactElement {
  const { foreground, background } = tones[rank <= HIGHLIGHTED_RANK_COUNT ? 'accent' : 'neutral'];
  return (
    <View style={[styles.rank, { backgroundColor: background }]}>
      <AppText variant="subtitle" style={{ color: foreground }}>
        {rank}
      </AppText>
    </View>
  );
}

export function TopInviters(): ReactElement {
  const navigation = useNavigation();
  const strings = useStrings().marketing.invitePoints;
  const query = useQuery({
    collection: 'members',
    filters: [
      ['erased_at', '==', null],
      ['invite_points_earned', '>', 0],
    ],
    orderBy: [['invite_points_earned', 'desc']],
    limit: TOP_INVITER_COUNT,
  });

  if (query.documents.length === 0) {
    const empty = (
      <ListGroup>
        <ListRow
          icon="people-outline"
          tone="violet"
          title={strings.noInvitersTitle}
          subtitle={strings.noInvitersMessage}
        />
      </ListGroup>
    );
    return <QueryFallback query={query} skeleton={<SkeletonList rowCount={3} />} empty={empty} />;
  }
  return (
    <ListGroup>
      {query.documents.map((member, index) => (
        <ListRow
          key={member.id}
          leading={<RankBadge rank={index + 1} />}
          title={member.name}
          subtitle={member.phone_masked}
          trailing={
            <AppText variant="subtitle" color="primary">
              {strings.points(member.invite_points_earned)}
            </AppText>
          }
          onPress={() => navigation.navigate('CustomerDetail', { memberId: member.id })}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  rank: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
