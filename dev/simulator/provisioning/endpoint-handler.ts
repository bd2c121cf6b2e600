import {
  create,
  fromBinary,
  toBinary,
  type DescMessage,
  type MessageInitShape,
  type MessageShape,
} from '@bufbuild/protobuf';

/** Takes and returns plaintext. An error closes the link, as it does on a board. */
export type EndpointHandler = (request: Uint8Array) => Promise<Uint8Array>;

export function createEndpointHandler<Schema extends DescMessage>(
  schema: Schema,
  handleMessage: (
    request: MessageShape<Schema>,
  ) => MessageInitShape<Schema> | Promise<MessageInitShape<Schema>>,
): EndpointHandler {
  return async (request) =>
    toBinary(schema, create(schema, await handleMessage(fromBinary(schema, request))));
}

export function throwUnexpectedPayload(payloadCase: string | undefined): never {
  throw new Error(`Unexpected request: payloadCase=${String(payloadCase)}`);
}
