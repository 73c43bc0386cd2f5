import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { ListGroup } from '../../ui/list-group';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { ModalHeader } from '../navigation/modal-header';
import { PastedNameRow } from './pasted-name-row';
import type { PastedRoster } from './use-pasted-roster';

interface PastedRosterFieldsProps {
  pastedRoster: PastedRoster;
  onSubmit: () => void;
}

export function PastedRosterFields({ pastedRoster, onSubmit }: PastedRosterFieldsProps): ReactNode {
  const { text, setText, nameOrder, setNameOrder, rows, editRow, errorMessage, validNames } =
    pastedRoster;

  return (
    <>
      {/* The keyboard can cover the footer's button, so the header repeats it. */}
      <ModalHeader
        closeLabel="Close"
        action={validNames.length > 0 ? { label: 'Add', onPress: onSubmit } : undefined}
      />
      <YStack gap={8}>
        <TextField
          label="Class list"
          placeholder="Paste names from a document or cells from a spreadsheet"
          value={text}
          onChangeText={setText}
          errorMessage={errorMessage}
          multiline
          autoFocus
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <Text variant="footnote" color="$muted" paddingHorizontal={4}>
          Names become initials on this device. The list itself is never saved or sent.
        </Text>
      </YStack>
      {rows.length > 0 ? (
        <>
          <ListGroup>
            <SwitchRow
              icon={ArrowRightLeft}
              title="Last name comes first"
              subtitle="If the initials look reversed"
              isOn={nameOrder === 'familyFirst'}
              onChange={(isOn) => setNameOrder(isOn ? 'familyFirst' : 'givenFirst')}
            />
          </ListGroup>
          <Section title="Check the initials">
            <ListGroup>
              {rows.map(({ key, ...row }) => (
                <PastedNameRow key={key} rowKey={key} {...row} onEdit={editRow} />
              ))}
            </ListGroup>
          </Section>
        </>
      ) : null}
    </>
  );
}
