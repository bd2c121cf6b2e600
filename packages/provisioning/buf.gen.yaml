version: v2
clean: true
plugins:
  - local: protoc-gen-es
    out: src/messages
    opt: target=ts
