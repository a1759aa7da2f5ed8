/** Input that is turned down. The message names the cause, in words for the person who gave it. */
export class Refusal extends Error {}
