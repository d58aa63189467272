import { DISCLAIMER, panelOf, panelsOf } from '@steadwell/domain/labs';
import { type ReactElement, useState } from 'react';

import { ChipGroup, Screen, Text } from '@/components';

import { NoBiomarkers } from '../NoBiomarkers';
import { useChosenTrends } from '../useChosenTrends';
import { PanelTable } from './PanelTable';

export function PanelTableScreen(): ReactElement {
  const { trends, unitOf, loaded } = useChosenTrends();
  const all = loaded ? [...trends.values()] : [];
  const panels = panelsOf(all.map(({ latest }) => latest.biomarker));
  const [chosen, setChosen] = useState<string>();
  const panel = panels.find((each) => each === chosen) ?? panels[0];

  return (
    <Screen title="Table by date" backTo="/biomarkers">
      {panel === undefined ? (
        <NoBiomarkers loaded={loaded} />
      ) : (
        <>
          <ChipGroup
            scroll
            label="Panel"
            options={panels.map((each) => ({ value: each, label: each }))}
            value={panel}
            onChange={setChosen}
          />
          <PanelTable
            key={panel}
            label={panel}
            trends={all.filter(({ latest }) => panelOf(latest.biomarker) === panel)}
            unitOf={unitOf}
          />
          <Text variant="caption" align="center">
            {DISCLAIMER}
          </Text>
        </>
      )}
    </Screen>
  );
}
