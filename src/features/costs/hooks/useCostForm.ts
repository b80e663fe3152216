import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../shared/ui';
import { getInputRule, type InputName, parseInput, SECTION_INPUTS, type SectionName } from '../domain/inputs';
import type { CostCardViewModel } from './useCostCard';

const INPUT_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 6 });

export interface CostField {
  name: InputName;
  label: string;
  unit: string;
  text: string;
  /** The default, which an empty field stands for. */
  placeholder: string;
  error: string | null;
  setText: (text: string) => void;
}

export interface CostFormViewModel {
  isOpen: boolean;
  /** True when one of the section's inputs differs from its default. */
  isEdited: boolean;
  fields: CostField[];
  open: () => void;
  dismiss: () => void;
  submit: () => void;
  reset: () => void;
}

export function formatInput(value: number | undefined): string {
  return value === undefined ? '' : INPUT_FORMAT.format(value);
}

/** The form of one section. Dismissing it keeps the typed text for its next opening, and says that it is not saved. */
export function useCostForm(section: SectionName, card: CostCardViewModel): CostFormViewModel {
  const { t } = useTranslation('costs');
  const showToast = useShowToast();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState<Partial<Record<InputName, string>>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const entries = SECTION_INPUTS[section].map(name => {
    const savedText = formatInput(card.inputs[name]);
    const text = draft[name] ?? savedText;
    return { name, text, isChanged: text !== savedText, ...parseInput(name, text, card.defaults[name]) };
  });
  const changedEntries = entries.filter(entry => entry.isChanged);

  // The sheet calls `dismiss` after every closing animation, with the closure of the render that began it.
  const hasUnsavedTextRef = useRef(false);
  useEffect(() => {
    hasUnsavedTextRef.current = isOpen && changedEntries.length > 0;
  });

  function saveValues(values: [InputName, number | undefined][]): void {
    card.saveChanges(Object.fromEntries(values));
    setDraft({});
    setHasSubmitted(false);
    setIsOpen(false);
  }

  function submit(): void {
    if (entries.some(entry => entry.error)) {
      setHasSubmitted(true);
    } else {
      saveValues(changedEntries.map(({ name, value }) => [name, value]));
    }
  }

  function dismiss(): void {
    if (hasUnsavedTextRef.current) {
      showToast({ text: t('form.unsaved'), action: { label: t('form.resume'), onPress: () => setIsOpen(true) } });
    }
    setIsOpen(false);
  }

  return {
    isOpen,
    isEdited: entries.some(({ name }) => name in card.editedInputs),
    fields: entries.map(({ name, text, error }) => {
      const { unit, min, max } = getInputRule(name);
      return {
        name,
        text,
        label: t(`inputs.${name}`),
        unit: t(`units.${unit}`),
        placeholder: formatInput(card.defaults[name]),
        error: hasSubmitted && error ? t(`errors.${error}`, { min: formatInput(min), max: formatInput(max) }) : null,
        setText: nextText => setDraft(previousDraft => ({ ...previousDraft, [name]: nextText })),
      };
    }),
    open: () => setIsOpen(true),
    dismiss,
    submit,
    reset: () => saveValues(entries.map(({ name }) => [name, undefined])),
  };
}
