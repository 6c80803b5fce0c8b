import { formatCount } from '@keyrail/domain/formatting';
import { format } from 'date-fns/format';

import Badge from '../../components/display/Badge.js';
import Card from '../../components/display/Card.js';
import { COLORS } from '../../constants/theme.js';
import ColumnChart from './ColumnChart.js';
import ReportFallback from './ReportFallback.js';

const DaysToReadyCard = ({ overview, onOpenGroup, style }) => {
  const { report, targetDays } = overview;

  const buildColumn = ({ startDate, medianDaysToReady, readyCount }) => {
    const label = format(`${startDate}T12:00`, 'd MMM');
    const valueText = medianDaysToReady?.toFixed(1) ?? '–';
    const summary =
      readyCount > 0 ? `median ${valueText} days, ${formatCount(readyCount, 'car')}` : 'no cars';
    return {
      label: label.replace(' ', '\n'),
      value: medianDaysToReady ?? 0,
      valueText,
      color: medianDaysToReady > targetDays ? COLORS.primary : COLORS.slate,
      description: `Week of ${label}: ${summary}`,
      onPress: () => onOpenGroup({ group: 'ready', week: startDate }),
    };
  };

  return (
    <Card
      title="Days from arrival to ready"
      accessory={<Badge label={`Target ${targetDays}`} icon="more-horiz" />}
      style={style}
    >
      {report?.readyCount > 0 ? (
        <ColumnChart columns={report.weeks.map(buildColumn)} referenceValue={targetDays} />
      ) : (
        <ReportFallback overview={overview} />
      )}
    </Card>
  );
};

export default DaysToReadyCard;
