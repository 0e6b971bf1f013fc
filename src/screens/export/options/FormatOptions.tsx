import { getPageCount } from '../../../export/designSequence';
import { Card } from '../../../ui/components/Card';
import { SegmentedControl } from '../../../ui/components/inputs/SegmentedControl';
import { SwitchRow } from '../../../ui/components/inputs/SwitchRow';
import { type SettingsProps } from '../exportSettings';
import { InfoNote } from './InfoNote';
import { PdfOptions } from './PdfOptions';
import { RasterOptions } from './RasterOptions';

type FormatOptionsProps = SettingsProps & { hasMergeList: boolean };

export function FormatOptions(props: FormatOptionsProps) {
  const { format } = props.settings;
  if (format === 'pdf') return <PdfOptions {...props} />;
  if (format === 'design') return <DesignFileOptions {...props} />;
  return (
    <>
      <PageRangeControl {...props} />
      {format === 'svg' ? <SvgOptions {...props} /> : <RasterOptions {...props} format={format} />}
    </>
  );
}

function PageRangeControl({ sequence, settings, onChange }: SettingsProps) {
  const pageCount = getPageCount(sequence);
  if (pageCount === 1) return null;
  return (
    <Card padded>
      <SegmentedControl
        label="Pages"
        options={[
          { value: false, label: 'This page' },
          { value: true, label: `All ${pageCount} pages` },
        ]}
        value={settings.includesAllPages}
        onChange={(includesAllPages) => onChange({ includesAllPages })}
      />
    </Card>
  );
}

function SvgOptions({ settings, onChange }: SettingsProps) {
  return (
    <>
      <Card divided>
        <SwitchRow
          label="Keep live text"
          value={settings.keepsLiveText}
          onChange={(keepsLiveText) => onChange({ keepsLiveText })}
        />
      </Card>
      <InfoNote>
        {settings.keepsLiveText
          ? 'Text stays editable and the fonts are in the file. Some apps also need them installed.'
          : 'Text becomes outlines, so it looks the same in every app.'}
      </InfoNote>
    </>
  );
}

function DesignFileOptions({ settings, onChange, hasMergeList }: FormatOptionsProps) {
  return (
    <>
      {hasMergeList && (
        <Card divided>
          <SwitchRow
            label="Include the list of names"
            description="Anyone with the file can read it"
            value={settings.includesMergeList}
            onChange={(includesMergeList) => onChange({ includesMergeList })}
          />
        </Card>
      )}
      <InfoNote>
        One file with every page, layer and photo. Keep it as a backup, or open it in this app on
        another device.
      </InfoNote>
    </>
  );
}
