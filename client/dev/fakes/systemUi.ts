/** What a phone would hand to another app. The dev entry downloads a file and shows a message. */
export type SystemUiEvent = { type: 'file'; name: string; uri: string } | { type: 'message'; text: string };

export type SystemUiListener = (event: SystemUiEvent) => void;
