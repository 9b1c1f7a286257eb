/** Something that whoever runs the server can put right. The command line prints it as one line, with no stack. */
export class OperatorError extends Error {}
