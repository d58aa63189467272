import type { ReactElement } from 'react';

import { Column, Disclosure, Icon, IconButton, ListGroup, ListRow, Row, SectionLabel } from '@/components';
import { TextBox } from '@/components/form/TextBox';

import type { Questions } from './useQuestions';

const MAX_LENGTH = 300;

export function VisitQuestions({
  questions,
  suggested,
}: {
  readonly questions: Questions;
  readonly suggested: readonly string[];
}): ReactElement {
  const { saved, typed, setTyped, keepTyped, add, remove } = questions;
  const unasked = suggested.filter((question) => !saved.includes(question));
  return (
    <>
      <SectionLabel title="Your questions" />
      {saved.length > 0 && (
        <ListGroup>
          {saved.map((question) => (
            <ListRow
              key={question}
              title={question}
              trailing={
                <IconButton
                  icon="close"
                  variant="plain"
                  label={`Remove: ${question}`}
                  onPress={() => remove(question)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      <Row align="flex-end">
        <Column grow>
          <TextBox
            label="What do you want to ask?"
            value={typed}
            maxLength={MAX_LENGTH}
            onChange={setTyped}
            onSubmitEditing={keepTyped}
          />
        </Column>
        <IconButton
          icon="add"
          variant="tinted"
          label="Add question"
          disabled={typed.trim() === ''}
          onPress={keepTyped}
        />
      </Row>
      {unasked.length > 0 && (
        <Disclosure title="Questions from your lab reports" summary={unasked[0]}>
          <ListGroup>
            {unasked.map((question) => (
              <ListRow
                key={question}
                title={question}
                aria-label={`Add: ${question}`}
                trailing={<Icon name="add" color="action" />}
                onPress={() => add(question)}
              />
            ))}
          </ListGroup>
        </Disclosure>
      )}
    </>
  );
}
