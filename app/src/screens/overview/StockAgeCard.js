import { formatCount, formatNumber } from '@keyrail/domain/formatting';
import { AGE_BANDS, groupByAgeBand } from '@keyrail/domain/overview/stockFigures';

import Card from '../../components/display/Card.js';
import { COLORS } from '../../constants/theme.js';
import ColumnChart from './ColumnChart.js';

const AGED_STOCK_DAYS = 60;

const StockAgeCard = ({ overview: { vehicles, now }, onOpenGroup, style }) => {
  const groups = groupByAgeBand(vehicles, now);

  const buildColumn = ({ label, maxDays }, bandIndex) => {
    const vehicleCount = groups[bandIndex].length;
    return {
      label: `${label}\ndays`,
      value: vehicleCount,
      valueText: formatNumber(vehicleCount),
      color: maxDays > AGED_STOCK_DAYS ? COLORS.primary : COLORS.slate,
      description: `${label} days in stock: ${formatCount(vehicleCount, 'car')}`,
      onPress: () => onOpenGroup({ group: 'age', band: bandIndex }),
    };
  };

  return (
    <Card title="Stock age" style={style}>
      <ColumnChart columns={AGE_BANDS.map(buildColumn)} />
    </Card>
  );
};

export default StockAgeCard;
