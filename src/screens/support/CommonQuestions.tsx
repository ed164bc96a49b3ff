import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { InsetPanel } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MenuGroup } from '../../components/Menu';
import { Touchable } from '../../components/Touchable';
import { size } from '../../theme/tokens';

const TOPICS = [
  'wonDeposit',
  'coinDeposit',
  'review',
  'openOrder',
  'authenticator',
  'custody',
  'deletion',
] as const;

function QuestionRow({ topic }: { topic: (typeof TOPICS)[number] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      >
        <AppText weight={isExpanded ? 700 : 500}>
          {t(`support.questions.${topic}.question`)}
        </AppText>
        <Icon
          name={isExpanded ? 'minus' : 'plus'}
          size={20}
          color="textMuted"
        />
      </Touchable>
      {isExpanded && (
        <InsetPanel style={styles.answer}>
          <AppText>{t(`support.questions.${topic}.answer`)}</AppText>
        </InsetPanel>
      )}
    </View>
  );
}

export function CommonQuestions() {
  const { t } = useTranslation();
  return (
    <MenuGroup title={t('support.questions.title')}>
      {TOPICS.map(topic => (
        <QuestionRow key={topic} topic={topic} />
      ))}
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  question: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingVertical: 12,
  },
  answer: { marginBottom: 16 },
});
