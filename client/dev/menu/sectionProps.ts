export interface SectionProps {
  /** Closes the menu, runs `action` and shows its failure. */
  runAction: (action: () => Promise<void>) => void;
}
