import { useState } from 'react';

/** Leaves room for the label above an input. */
const SCROLL_MARGIN = 96;

const createFieldFocus = () => {
  const inputs = new Map();
  let scrollView = null;

  const findMountedInput = (fields) => fields.map((field) => inputs.get(field)).find(Boolean);

  // Focus alone does not scroll to an input that already has it, nor to the message below it.
  const revealFirstField = (fields) => {
    const input = findMountedInput(fields);
    if (!input) return;
    input.focus();
    input.measureLayout(scrollView.getInnerViewRef(), (_left, top) =>
      scrollView?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
    );
  };

  return {
    attachScrollView: (instance) => {
      scrollView = instance;
    },
    attachInput: (field, input) => {
      inputs.set(field, input);
    },
    focusFirstField: (fields) => findMountedInput(fields)?.focus(),
    revealFirstField,
  };
};

/** Moves the focus between the inputs of a scrolling form, skipping those that are not mounted. */
export const useFieldFocus = () => useState(createFieldFocus)[0];
