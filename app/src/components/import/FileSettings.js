import { useState } from 'react';

import Button from '../buttons/Button.js';
import Card from '../display/Card.js';
import ListRow from '../display/ListRow.js';
import Row from '../layout/Row.js';
import OptionPicker from '../overlays/OptionPicker.js';
import ColumnsSheet from './ColumnsSheet.js';
import { formatUsedColumns, listPickerSettings } from './fileSettingOptions.js';
import SettingButton from './SettingButton.js';

/** How the file was read, with a control to change each decision. */
const FileSettings = ({ stockImport }) => {
  const { file, report, activity, changeOptions, pickDocument } = stockImport;
  const [openSettingName, setOpenSettingName] = useState(null);
  const settings = listPickerSettings(stockImport);
  const openSetting = settings.find(({ name }) => name === openSettingName);
  const isBusy = activity !== null;
  const closeSetting = () => setOpenSettingName(null);

  return (
    <Card>
      <ListRow
        icon="grid-on"
        tone="green"
        title={file.name}
        subtitle="Nothing is added yet"
        trailing={
          <Button
            label="Change"
            aria-label="Change file"
            variant="text"
            size="small"
            disabled={isBusy}
            onPress={pickDocument}
          />
        }
      />
      <Row wrap>
        <SettingButton
          label="Columns"
          value={formatUsedColumns(report)}
          disabled={isBusy}
          onPress={() => setOpenSettingName('mapping')}
        />
        {settings.map(({ name, label, value, options }) => (
          <SettingButton
            key={name}
            label={label}
            value={options.find((option) => option.value === value).label}
            disabled={isBusy}
            onPress={() => setOpenSettingName(name)}
          />
        ))}
      </Row>
      {openSetting && (
        <OptionPicker
          title={openSetting.label}
          options={openSetting.options}
          value={openSetting.value}
          onSelect={(value) =>
            changeOptions({ ...openSetting.clearedOptions, [openSetting.name]: value })
          }
          onClose={closeSetting}
        />
      )}
      {openSettingName === 'mapping' && (
        <ColumnsSheet
          report={report}
          onApply={(mapping) => changeOptions({ mapping })}
          onClose={closeSetting}
        />
      )}
    </Card>
  );
};

export default FileSettings;
