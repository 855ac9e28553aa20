import { useState, type ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Confirm } from '@/design/components/Confirm';
import { Notice } from '@/design/components/Notice';
import { dataText } from '@/i18n/catalogue/data';
import { deleteCoachHistory, deleteEverything, deleteJournal } from '@/state/erase';
import { useApp } from '../shell/appContext';

const DELETIONS = [
  { ...dataText.deletions.journal, run: deleteJournal },
  { ...dataText.deletions.coach, run: deleteCoachHistory },
  { ...dataText.deletions.everything, run: deleteEverything },
];

type Deletion = (typeof DELETIONS)[number];

export function DeleteCard(): ReactElement {
  const app = useApp();
  const [asking, setAsking] = useState<Deletion | null>(null);
  const [finished, setFinished] = useState<Deletion | null>(null);

  async function confirm(deletion: Deletion): Promise<void> {
    setAsking(null);
    setFinished((await deletion.run(app)) ? deletion : null);
  }

  return (
    <Card {...dataText.remove} order={1}>
      {asking ? (
        <Confirm
          question={asking.question}
          confirmLabel={dataText.confirmDeletion}
          onConfirm={() => confirm(asking)}
          onCancel={() => setAsking(null)}
        />
      ) : (
        DELETIONS.map((deletion) => (
          <Button
            key={deletion.label}
            tone="danger"
            label={deletion.label}
            onPress={() => setAsking(deletion)}
          />
        ))
      )}
      {finished && <Notice text={finished.done} />}
    </Card>
  );
}
