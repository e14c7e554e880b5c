import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { links } from '@/constants/links';
import { commonTexts } from '@/constants/texts/common';
import { surveyTexts } from '@/constants/texts/surveys';
import { useClock } from '@/hooks/useClock';
import { useIsLargeText } from '@/hooks/useLayout';
import { useMark } from '@/hooks/useMark';
import { useAppSelector } from '@/hooks/useStore';
import { spoken } from '@/lib/rules/phrases';
import { surveyRevision } from '@/lib/rules/revisions';
import { surveyCaption, surveyDeadline } from '@/lib/rules/surveys/labels';
import { isOpen, type SurveySummary } from '@/lib/rules/surveys/survey';
import { Caption } from '../ui/Caption';
import { IconLine } from '../ui/IconLine';
import { MarkDot } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';
import { washes } from '../ui/tones';
import { Touch } from '../ui/Touch';

type Props = { survey: SurveySummary; summary?: string };

export const SurveyCard = memo(function SurveyCard({ survey, summary }: Props): ReactElement {
  const hasResponded = useAppSelector((state) => state.account.user !== null && survey.id in state.responses.items);
  const { deadline, isStillOpen } = useClock((now) => ({
    deadline: surveyDeadline(survey, now),
    isStillOpen: isOpen(survey, now),
  }));
  const unseen = useMark(surveyRevision(survey));
  const mark = isStillOpen ? unseen : null;
  const tone = isStillOpen ? 'good' : 'muted';
  const canTakePart = isStillOpen && !hasResponded;
  return (
    <Touch
      link={links.survey(survey.id)}
      label={spoken(
        mark && commonTexts.marks[mark],
        survey.title,
        surveyCaption(survey),
        deadline,
        summary,
        hasResponded && surveyTexts.responded,
        canTakePart && surveyTexts.takePart,
      )}
    >
      <IconLine icon="clock" text={deadline} colour={tone} strong className={`px-3.5 py-2 ${washes[tone]}`} />
      <View className="gap-3 p-3.5">
        <View className="flex-row items-center gap-3">
          {!useIsLargeText() && <Tile icon="bar-chart-2" fill={tone} />}
          <View className="flex-1 gap-0.5">
            {mark && <MarkDot mark={mark} />}
            <Text strong>{survey.title}</Text>
            <Caption text={surveyCaption(survey)} />
          </View>
        </View>
        {!!summary && <Text size="caption">{summary}</Text>}
        {hasResponded && <IconLine icon="check-circle" text={surveyTexts.responded} colour="good" strong />}
        {canTakePart && (
          <Text strong colour="onSolid" className="overflow-hidden rounded-button bg-brand p-3 text-center">
            {surveyTexts.takePart}
          </Text>
        )}
      </View>
    </Touch>
  );
});
