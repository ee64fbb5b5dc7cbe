# The supervisor starts MediaMTX with this file, and passes the addresses and the recording path as
# MTX_* environment variables. See src/mediaServer.ts.

# The info level logs path names, which hold the stream key when it is typed into the wrong field.
logLevel: warn

# MediaMTX makes one HTTP auth call at a time, so authorizing reads would let a slow publish
# authorization stall every viewer. HLS and the API listen on loopback only, and the supervisor
# disconnects RTMP readers other than its own.
authMethod: http
authHTTPExclude:
  - action: read
  - action: api

api: true
rtmp: true
rtsp: false
webrtc: false
srt: false

hls: true
hlsVariant: lowLatency
hlsAlwaysRemux: true

pathDefaults:
  # A reconnecting encoder replaces its own half-open connection.
  overridePublisher: true
  record: true
  recordFormat: fmp4
  # The supervisor deletes a recording after its replay is saved.
  recordDeleteAfter: 0s

paths:
  '~^live/[A-Za-z0-9_-]+$':
