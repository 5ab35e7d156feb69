openapi: 3.0.3
info:
  title: Spokeland API
  version: 1.0.0
  description: |
    The server's handler interface and the app's types are generated from this file: run `npm run generate` after a change.

    - Every failure is an `ErrorBody`. Status 401 means a missing, expired or revoked session and nothing else.
    - An authenticated JSON write may carry an `Idempotency-Key` header of up to 100 characters. Repeating a key returns the
      first successful response and applies nothing again.
    - A list with `nextCursor` has another page: pass the value as `cursor`.
    - `GET /live` is a WebSocket that takes `LiveCommand` messages and sends `LiveEvent` messages.
    - `/webhooks/{source}/{secret}` receives each fitness platform's own format; see docs/sources.md.
security:
  - session: []

paths:
  /healthz:
    get:
      operationId: getReadiness
      summary: Succeeds while the instance can serve requests, database included
      security: []
      responses:
        '200': { description: Ready }
        default: { $ref: '#/components/responses/Failure' }
  /livez:
    get:
      operationId: getLiveness
      summary: Succeeds while the process runs
      security: []
      responses:
        '200': { description: Running }

  /auth/code:
    post:
      operationId: requestCode
      summary: Mails a 6-digit sign-in code
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '204': { description: Sent }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchanges a sign-in code for a session, creating the account if needed
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeVerification' } } }
      responses:
        '200':
          description: The new session
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/session:
    delete:
      operationId: revokeSession
      responses:
        '204': { description: Revoked }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    get:
      operationId: getProfile
      responses:
        '200':
          description: The viewer's profile
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateProfile
      summary: Changes the given fields. Onboarding is complete once name, colour, city and visibility are all set
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileUpdate' } } }
      responses:
        '200':
          description: The updated profile
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Failure' }
  /me/display-name-check:
    get:
      operationId: checkDisplayName
      summary: Fails as `PATCH /me` would for this display name, without changing anything
      parameters:
        - { name: displayName, in: query, required: true, schema: { type: string, maxLength: 200 } }
      responses:
        '204': { description: Valid and available }
        default: { $ref: '#/components/responses/Failure' }
  /me/installation:
    put:
      operationId: registerInstallation
      summary: Registers the installation that receives the viewer's notifications
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Installation' } } }
      responses:
        '204': { description: Registered }
        default: { $ref: '#/components/responses/Failure' }
  /me/explorer:
    get:
      operationId: getExplorerStats
      responses:
        '200':
          description: The viewer's max square and max cluster
          content: { application/json: { schema: { $ref: '#/components/schemas/ExplorerStats' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/weeks:
    get:
      operationId: listWeeks
      summary: Lists consecutive weeks, from the current one back to that of the viewer's first ride
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, newest first
          content: { application/json: { schema: { $ref: '#/components/schemas/WeekPage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/unseen-rides:
    get:
      operationId: getUnseenRides
      summary: Sums up the rides imported after the profile's `lastSeenRideId`
      responses:
        '200':
          description: What those rides won
          content: { application/json: { schema: { $ref: '#/components/schemas/UnseenRides' } } }
        default: { $ref: '#/components/responses/Failure' }

  /cities:
    get:
      operationId: searchCities
      summary: Finds cities by the start of a name or alternate name, in any letter case or accents
      security: []
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: At most 10 cities
          content:
            application/json: { schema: { type: array, items: { $ref: '#/components/schemas/City' } } }
        default: { $ref: '#/components/responses/Failure' }

  /cells:
    get:
      operationId: getCellMap
      summary: Returns a map's cells. Sends an `ETag`, and 304 for a matching `If-None-Match`
      parameters:
        - name: city
          in: query
          description: A city id; the home city by default
          schema: { $ref: '#/components/schemas/Id' }
        - name: week
          in: query
          description: A week key, or `all` for explored cells; the current week by default
          schema: { type: string, maxLength: 8 }
        - $ref: '#/components/parameters/Scope'
        - name: bbox
          in: query
          description: >-
            `west,south,east,north` in degrees, at most 500 km a side; west exceeds east across the antimeridian.
            By default, 50 km around the city plus all of the scope's own cells
          explode: false
          schema: { type: array, minItems: 4, maxItems: 4, items: { type: number, format: double } }
      responses:
        '200':
          description: The cells that the viewer may see
          content: { application/json: { schema: { $ref: '#/components/schemas/CellMap' } } }
        default: { $ref: '#/components/responses/Failure' }
  /cells/{cellId}:
    get:
      operationId: getCellRanking
      parameters:
        - { name: cellId, in: path, required: true, schema: { $ref: '#/components/schemas/CellId' } }
        - $ref: '#/components/parameters/Scope'
      responses:
        '200':
          description: This week's contest in the cell
          content: { application/json: { schema: { $ref: '#/components/schemas/CellRanking' } } }
        default: { $ref: '#/components/responses/Failure' }
  /targets:
    get:
      operationId: getTargets
      parameters:
        - $ref: '#/components/parameters/Scope'
      responses:
        '200':
          description: The cells that at most two traversals would win or lose this week
          content: { application/json: { schema: { $ref: '#/components/schemas/Targets' } } }
        default: { $ref: '#/components/responses/Failure' }
  /targets/export:
    get:
      operationId: exportTargets
      summary: Renders the targets, and the unexplored cells beside the scope's territory, for a route planner
      parameters:
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/TargetFormat' } }
        - $ref: '#/components/parameters/Scope'
      responses:
        '200':
          description: The document
          content: { application/json: { schema: { $ref: '#/components/schemas/TextFile' } } }
        default: { $ref: '#/components/responses/Failure' }

  /rides:
    get:
      operationId: listRides
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of the viewer's rides, newest first
          content: { application/json: { schema: { $ref: '#/components/schemas/RidePage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /rides/upload:
    post:
      operationId: uploadRides
      summary: Imports FIT, GPX and TCX files, plain or gzipped, at once, and zip archives as a background job
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: array, items: { type: string, format: binary } }
      responses:
        '200':
          description: One result for each activity or unreadable file
          content: { application/json: { schema: { $ref: '#/components/schemas/UploadReport' } } }
        default: { $ref: '#/components/responses/Failure' }
  /rides/import:
    post:
      operationId: importRides
      summary: Imports the given health activities at once, or queues a sync of a linked platform
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SyncRequest' } } }
      responses:
        '200':
          description: The link's state, and one result for each given activity
          content: { application/json: { schema: { $ref: '#/components/schemas/SyncReport' } } }
        default: { $ref: '#/components/responses/Failure' }
  /rides/{rideId}:
    parameters:
      - { name: rideId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    get:
      operationId: getRide
      responses:
        '200':
          description: The ride
          content: { application/json: { schema: { $ref: '#/components/schemas/RideDetail' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateRide
      summary: Assigns the ride to a pack or to none, hides it or unhides it
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RideUpdate' } } }
      responses:
        '200':
          description: The updated ride
          content: { application/json: { schema: { $ref: '#/components/schemas/Ride' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteRide
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Failure' }
  /skipped-activities:
    get:
      operationId: listSkippedActivities
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of the activities skipped in the last 30 days, last skipped first
          content: { application/json: { schema: { $ref: '#/components/schemas/SkippedActivityPage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /archive-imports:
    get:
      operationId: listArchiveImports
      responses:
        '200':
          description: The viewer's archive imports of the last 7 days, newest first
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/ArchiveImport' } }
        default: { $ref: '#/components/responses/Failure' }

  /sources:
    get:
      operationId: listSourceLinks
      responses:
        '200':
          description: One entry for each linkable source
          content:
            application/json: { schema: { type: array, items: { $ref: '#/components/schemas/SourceLink' } } }
        default: { $ref: '#/components/responses/Failure' }
  /sources/{source}/authorization:
    post:
      operationId: startAuthorization
      summary: Begins a platform's consent flow
      parameters:
        - $ref: '#/components/parameters/SourceName'
      responses:
        '200':
          description: The page to open in the system browser
          content: { application/json: { schema: { $ref: '#/components/schemas/Authorization' } } }
        default: { $ref: '#/components/responses/Failure' }
  /sources/{source}/callback:
    get:
      operationId: forwardAuthorization
      summary: The OAuth redirect URI. Forwards its parameters to `spokeland://source-callback` and links nothing itself
      security: []
      parameters:
        - $ref: '#/components/parameters/SourceName'
        - { name: code, in: query, schema: { type: string, maxLength: 2000 } }
        - { name: state, in: query, schema: { type: string, maxLength: 200 } }
        - { name: scope, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 500 } }
        - { name: error, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '302':
          description: Returns to the app
          headers: { Location: { required: true, schema: { type: string } } }
        default: { $ref: '#/components/responses/Failure' }
  /sources/{source}/link:
    parameters:
      - $ref: '#/components/parameters/SourceName'
    put:
      operationId: linkSource
      summary: Finishes the consent flow that the viewer began and imports the last 28 days. `health` takes an empty object
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AuthorizationGrant' } } }
      responses:
        '200':
          description: The link
          content: { application/json: { schema: { $ref: '#/components/schemas/SourceLink' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unlinkSource
      parameters:
        - { name: deleteRides, in: query, schema: { type: boolean, default: false } }
      responses:
        '204': { description: Unlinked }
        default: { $ref: '#/components/responses/Failure' }

  /leaderboards:
    get:
      operationId: getLeaderboard
      summary: Ranks the riders or packs of the viewer's home city
      parameters:
        - { name: kind, in: query, required: true, schema: { $ref: '#/components/schemas/LeaderboardKind' } }
        - name: period
          in: query
          required: true
          schema: { $ref: '#/components/schemas/LeaderboardPeriod' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, best first
          content: { application/json: { schema: { $ref: '#/components/schemas/Leaderboard' } } }
        default: { $ref: '#/components/responses/Failure' }

  /packs:
    get:
      operationId: listPacks
      responses:
        '200':
          description: All of the viewer's packs, in the order joined
          content:
            application/json: { schema: { type: array, items: { $ref: '#/components/schemas/Pack' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createPack
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewPack' } } }
      responses:
        '201':
          description: The pack, owned by the viewer
          content: { application/json: { schema: { $ref: '#/components/schemas/Pack' } } }
        default: { $ref: '#/components/responses/Failure' }
  /packs/preview:
    post:
      operationId: previewPack
      summary: Describes the pack behind an invite, for the confirmation before joining
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Invite' } } }
      responses:
        '200':
          description: The pack
          content: { application/json: { schema: { $ref: '#/components/schemas/PackPreview' } } }
        default: { $ref: '#/components/responses/Failure' }
  /packs/join:
    post:
      operationId: joinPack
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Invite' } } }
      responses:
        '200':
          description: The pack, also when the viewer was a member already
          content: { application/json: { schema: { $ref: '#/components/schemas/Pack' } } }
        default: { $ref: '#/components/responses/Failure' }
  /packs/{packId}:
    parameters:
      - $ref: '#/components/parameters/PackId'
    patch:
      operationId: updatePack
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PackUpdate' } } }
      responses:
        '200':
          description: The updated pack
          content: { application/json: { schema: { $ref: '#/components/schemas/Pack' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deletePack
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Failure' }
  /packs/{packId}/invite-code:
    post:
      operationId: regenerateInviteCode
      parameters:
        - $ref: '#/components/parameters/PackId'
      responses:
        '200':
          description: The pack with its new code
          content: { application/json: { schema: { $ref: '#/components/schemas/Pack' } } }
        default: { $ref: '#/components/responses/Failure' }
  /packs/{packId}/disclosure:
    put:
      operationId: acceptDisclosure
      summary: Records that the viewer accepts that assigned rides appear on the pack's map
      parameters:
        - $ref: '#/components/parameters/PackId'
      responses:
        '204': { description: Accepted }
        default: { $ref: '#/components/responses/Failure' }
  /packs/{packId}/members:
    get:
      operationId: listPackMembers
      parameters:
        - $ref: '#/components/parameters/PackId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, most traversals first
          content: { application/json: { schema: { $ref: '#/components/schemas/PackMemberPage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /packs/{packId}/members/{userId}:
    delete:
      operationId: removePackMember
      summary: The owner removes a member; with the viewer's own id, the viewer leaves
      parameters:
        - $ref: '#/components/parameters/PackId'
        - { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '204': { description: Removed }
        default: { $ref: '#/components/responses/Failure' }

  /notifications:
    get:
      operationId: listNotifications
      responses:
        '200':
          description: The viewer's 50 newest unacknowledged notifications, oldest first
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: acknowledgeNotifications
      parameters:
        - { name: throughId, in: query, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '204': { description: Acknowledged }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Cursor:
      name: cursor
      in: query
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 30 }
    Scope:
      name: scope
      in: query
      description: "`me` for the contest between riders, or the id of one of the viewer's packs"
      schema: { type: string, pattern: '^(me|[0-9]{1,18})$', default: me }
    PackId:
      name: packId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    SourceName:
      name: source
      in: path
      required: true
      schema: { $ref: '#/components/schemas/LinkableSource' }

  responses:
    Failure:
      description: The request failed
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }

  schemas:
    Id:
      type: string
      x-go-type: db.ID
      x-go-type-import: { path: spokeland/internal/db }
    CellId:
      type: string
      description: UTM zone and band, easting and northing in km
      example: 33U-389-5819
      x-go-type: grid.CellID
      x-go-type-import: { path: spokeland/internal/grid }
    CellIds:
      type: array
      items: { $ref: '#/components/schemas/CellId' }
    WeekKey:
      type: string
      description: An ISO week
      example: 2025-W19
      x-go-type: week.Key
      x-go-type-import: { path: spokeland/internal/week }
    Color:
      type: string
      x-go-type: string
      # prettier-ignore
      enum: ['#ef4444', '#f97316', '#f59e0b', '#facc15', '#a3e635', '#22c55e', '#0d9488', '#2dd4bf',
             '#38bdf8', '#2563eb', '#818cf8', '#7c3aed', '#d946ef', '#f9a8d4', '#e11d74', '#b45309']
    Visibility:
      type: string
      enum: [public, packs, private]

    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: For developers; the app words each code for riders }
        field: { type: string, description: The request field at fault }
        retryAfterS: { type: integer, description: With status 429 }
    ErrorCode:
      type: string
      x-go-type: apperror.Code
      x-go-type-import: { path: spokeland/internal/apperror }
      enum:
        - invalid_request
        - invalid_email
        - invalid_name
        - wrong_code
        - expired_code
        - invalid_authorization
        - missing_permission
        - unauthenticated
        - onboarding_required
        - not_pack_owner
        - not_found
        - pack_not_found
        - invite_not_found
        - name_taken
        - disclosure_required
        - week_ended
        - pack_limit_reached
        - source_not_linked
        - source_account_taken
        - limit_exceeded
        - locked
        - rate_limited
        - internal
        - unavailable
        - mail_unavailable
        - source_unavailable

    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 20, description: Spaces and hyphens are ignored }
    Session:
      type: object
      required: [token, userId]
      properties:
        token: { type: string }
        userId: { $ref: '#/components/schemas/Id' }

    Profile:
      type: object
      description: '`displayName`, `color` and `homeCity` are absent until onboarding sets them'
      required:
        - id
        - email
        - isOnboarded
        - visibility
        - isCellTakenNotificationEnabled
        - isSundayReminderEnabled
        - level
        - levelThreshold
        - nextLevelThreshold
        - stats
        - weekKey
        - resetsAt
        - reminderTimes
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        isOnboarded: { type: boolean }
        displayName: { type: string }
        color: { $ref: '#/components/schemas/Color' }
        homeCity: { $ref: '#/components/schemas/City' }
        visibility: { $ref: '#/components/schemas/Visibility' }
        defaultPackId: { $ref: '#/components/schemas/Id' }
        isCellTakenNotificationEnabled: { type: boolean }
        isSundayReminderEnabled: { type: boolean }
        lastRecapWeekKey: { $ref: '#/components/schemas/WeekKey' }
        level: { type: integer }
        levelThreshold: { type: integer, description: The explored cell count at which this level begins }
        nextLevelThreshold: { type: integer }
        stats: { $ref: '#/components/schemas/Stats' }
        weekKey: { $ref: '#/components/schemas/WeekKey' }
        resetsAt: { type: string, format: date-time }
        reminderTimes:
          type: array
          description: The next four Sundays at 18:00 in the home city
          items: { type: string, format: date-time }
    ProfileUpdate:
      type: object
      additionalProperties: false
      properties:
        displayName: { type: string, maxLength: 200, description: 3 to 24 characters after trimming }
        color: { $ref: '#/components/schemas/Color' }
        homeCityId: { $ref: '#/components/schemas/Id' }
        visibility: { $ref: '#/components/schemas/Visibility' }
        defaultPackId:
          nullable: true
          type: string
          x-go-type: nullable.Nullable[db.ID]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        isCellTakenNotificationEnabled: { type: boolean }
        isSundayReminderEnabled: { type: boolean }
        lastSeenRideId: { $ref: '#/components/schemas/Id' }
        lastRecapWeekKey: { $ref: '#/components/schemas/WeekKey' }
    Stats:
      type: object
      required: [distinctCells, rides, distanceM, rings]
      properties:
        distinctCells: { type: integer }
        rides: { type: integer }
        distanceM: { type: integer }
        rings: { type: integer }
    Installation:
      type: object
      required: [token]
      properties:
        token: { type: string, pattern: '^[!-~]{1,200}$' }
    ExplorerStats:
      type: object
      required: [maxSquareSide, maxClusterCellIds]
      properties:
        maxSquareSide: { type: integer }
        maxSquareSouthWestCellId: { $ref: '#/components/schemas/CellId' }
        maxClusterCellIds: { $ref: '#/components/schemas/CellIds' }
    WeekSummary:
      type: object
      required: [weekKey, ownedCellCount, rideCount, distanceM, ringCount]
      properties:
        weekKey: { $ref: '#/components/schemas/WeekKey' }
        ownedCellCount: { type: integer }
        rideCount: { type: integer }
        distanceM: { type: integer }
        ringCount: { type: integer }
    WeekPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WeekSummary' } }
        nextCursor: { type: string }
    City:
      type: object
      required: [id, name, region, countryCode, countryName, lat, lon, timeZone]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        region: { type: string }
        countryCode: { type: string }
        countryName: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        timeZone: { type: string, example: Europe/Berlin }

    CellMap:
      type: object
      required: [weekKey, resetsAt, visitedCellIds, enclosedCellIds, owners]
      properties:
        weekKey: { $ref: '#/components/schemas/WeekKey' }
        resetsAt: { type: string, format: date-time, description: When the week of `weekKey` ends }
        visitedCellIds:
          description: The cells that the scope crossed or enclosed in the week; for `all`, ever
          type: array
          items: { $ref: '#/components/schemas/CellId' }
        enclosedCellIds:
          description: For `all`, the visited cells that were never crossed; otherwise empty
          type: array
          items: { $ref: '#/components/schemas/CellId' }
        owners:
          description: Empty for `all`; only the scope itself for a past week. All hidden riders form one entry
          type: array
          items: { $ref: '#/components/schemas/CellOwner' }
    CellOwner:
      type: object
      description: '`id`, `displayName` and `color` are null when `isAnonymized`'
      required: [id, displayName, color, isAnonymized, cellIds]
      properties:
        id: { nullable: true, type: string, x-go-type: db.ID }
        displayName: { nullable: true, type: string }
        color: { nullable: true, type: string }
        isAnonymized: { type: boolean }
        cellIds: { $ref: '#/components/schemas/CellIds' }
    CellRanking:
      type: object
      required: [cellId, weekKey, resetsAt, owner, topEntries, viewerTraversalCount, requiredTraversalCount]
      properties:
        cellId: { $ref: '#/components/schemas/CellId' }
        weekKey: { $ref: '#/components/schemas/WeekKey' }
        resetsAt: { type: string, format: date-time }
        owner: { nullable: true, allOf: [$ref: '#/components/schemas/CellEntry'] }
        topEntries: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/CellEntry' } }
        viewerTraversalCount: { type: integer, description: The scope's total }
        requiredTraversalCount:
          type: integer
          description: How many more traversals make the scope the owner; 0 when it is
    CellEntry:
      type: object
      description: '`id`, `displayName` and `color` are null when `isAnonymized`'
      required: [id, displayName, color, isAnonymized, traversalCount]
      properties:
        id: { nullable: true, type: string, x-go-type: db.ID }
        displayName: { nullable: true, type: string }
        color: { nullable: true, type: string }
        isAnonymized: { type: boolean }
        traversalCount: { type: integer }
    Targets:
      type: object
      required: [weekKey, resetsAt, withinReachCellIds, atRiskCellIds]
      properties:
        weekKey: { $ref: '#/components/schemas/WeekKey' }
        resetsAt: { type: string, format: date-time }
        withinReachCellIds: { $ref: '#/components/schemas/CellIds' }
        atRiskCellIds: { $ref: '#/components/schemas/CellIds' }
    TargetFormat:
      type: string
      enum: [gpx, kml]
    TextFile:
      type: object
      required: [name, mimeType, content]
      properties:
        name: { type: string }
        mimeType: { type: string }
        content: { type: string }

    RideSource:
      type: string
      enum: [health, garmin, wahoo, strava, file]
    Ride:
      type: object
      required:
        - id
        - title
        - source
        - startedAt
        - endedAt
        - distanceM
        - weekKey
        - weekEndsAt
        - hidden
        - isPrivateAtSource
        - isLate
        - ringCount
        - newCellCount
        - takenCellCount
        - crossedCellIds
        - ringCellIds
        - previewPolylines
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        source: { $ref: '#/components/schemas/RideSource' }
        sourceUrl: { type: string, description: The ride's page at its source }
        deviceName: { type: string }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        distanceM: { type: integer }
        weekKey: { $ref: '#/components/schemas/WeekKey' }
        weekEndsAt: { type: string, format: date-time, description: Until when the pack can be changed }
        packId: { $ref: '#/components/schemas/Id' }
        hidden: { type: boolean }
        isPrivateAtSource: { type: boolean }
        isLate: { type: boolean, description: Imported after its week ended; it owns no cell }
        ringCount: { type: integer }
        newCellCount: { type: integer, description: Cells that were unexplored when the ride was imported }
        takenCellCount: { type: integer, description: Cells whose owner the rider became by the import }
        crossedCellIds: { $ref: '#/components/schemas/CellIds' }
        ringCellIds: { $ref: '#/components/schemas/CellIds' }
        previewPolylines:
          description: The segments simplified for a thumbnail, as encoded polylines of precision 5
          type: array
          items: { type: string }
    RideDetail:
      type: object
      required: [ride, polylines, visits, ringAreasKm2]
      properties:
        ride: { $ref: '#/components/schemas/Ride' }
        polylines:
          description: One encoded polyline of precision 5 for each segment; gaps lie between them
          type: array
          items: { type: string }
        visits: { type: array, items: { $ref: '#/components/schemas/CellVisit' } }
        ringAreasKm2: { type: array, items: { type: number, format: double } }
        oversizedAreaKm2: { type: number, format: double, description: The largest face over 100 km² }
        closingDistanceM:
          type: integer
          description: From end to start, when that is 200 m to 1 km and the ride has no ring
    CellVisit:
      type: object
      required: [cellId, traversalCount, viaRing]
      properties:
        cellId: { $ref: '#/components/schemas/CellId' }
        traversalCount: { type: integer }
        viaRing: { type: boolean }
    RidePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Ride' } }
        nextCursor: { type: string }
    RideUpdate:
      type: object
      additionalProperties: false
      properties:
        packId:
          nullable: true
          type: string
          x-go-type: nullable.Nullable[db.ID]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        hidden: { type: boolean }
    UnseenRides:
      type: object
      required: [rideCount, distanceM, newCellCount, takenCellCount, ringCellCount, latestRides]
      properties:
        lastRideId: { $ref: '#/components/schemas/Id' }
        rideCount: { type: integer }
        distanceM: { type: integer }
        newCellCount: { type: integer }
        takenCellCount: { type: integer }
        ringCellCount: { type: integer }
        reachedLevel: { type: integer, description: Present when these rides raised the level }
        latestRides:
          description: At most five of them, latest start first
          type: array
          items: { $ref: '#/components/schemas/Ride' }

    ImportResult:
      type: string
      x-go-type: activity.Result
      x-go-type-import: { path: spokeland/internal/activity }
      enum:
        - imported
        - invalid_format
        - limit_exceeded
        - not_cycling
        - indoor
        - missing_track
        - course_file
        - distance_below_minimum
        - speed_above_maximum
        - future_start_time
        - duplicate
    ImportOutcome:
      type: object
      required: [result]
      properties:
        result: { $ref: '#/components/schemas/ImportResult' }
        rideId: { $ref: '#/components/schemas/Id' }
        fileName: { type: string }
    UploadReport:
      type: object
      required: [results, archiveImportIds]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/ImportOutcome' } }
        archiveImportIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
    ResultCount:
      type: object
      required: [result, count]
      properties:
        result: { $ref: '#/components/schemas/ImportResult' }
        count: { type: integer }
    ArchiveImport:
      type: object
      required: [id, fileName, status, createdAt, fileCount, processedFileCount, resultCounts]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        fileName: { type: string }
        status: { type: string, enum: [running, completed, failed] }
        createdAt: { type: string, format: date-time }
        fileCount: { type: integer, description: Activity files in the archive; 0 until they are counted }
        processedFileCount: { type: integer }
        resultCounts: { type: array, items: { $ref: '#/components/schemas/ResultCount' } }
    SkippedActivity:
      type: object
      required: [id, source, result, skippedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        source: { $ref: '#/components/schemas/RideSource' }
        result: { $ref: '#/components/schemas/ImportResult' }
        title: { type: string, description: The activity's title or its file's name }
        startedAt: { type: string, format: date-time }
        skippedAt: { type: string, format: date-time }
    SkippedActivityPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SkippedActivity' } }
        nextCursor: { type: string }

    LinkableSource:
      type: string
      enum: [garmin, strava, wahoo, health]
    SourceLink:
      type: object
      required: [source, isAvailable, status, isSyncing, importedCount, skippedCount]
      properties:
        source: { $ref: '#/components/schemas/LinkableSource' }
        isAvailable: { type: boolean, description: False when the server has no credentials for the source }
        status: { type: string, enum: [unlinked, linked, error] }
        lastSyncAt: { type: string, format: date-time }
        isSyncing: { type: boolean, description: A sync is queued or running }
        retryAt: { type: string, format: date-time, description: When a delayed sync is tried again }
        importedCount: { type: integer, description: Rides imported by the running or last sync }
        skippedCount: { type: integer }
    Authorization:
      type: object
      required: [url]
      properties:
        url: { type: string }
    AuthorizationGrant:
      type: object
      description: The parameters of the redirect to the app
      properties:
        code: { type: string, maxLength: 2000 }
        state: { type: string, maxLength: 200 }
        scope: { type: string, maxLength: 500 }
    SyncRequest:
      type: object
      required: [source]
      properties:
        source: { $ref: '#/components/schemas/LinkableSource' }
        activities:
          description: For `health`, which is read on the device
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/HealthActivity' }
    HealthActivity:
      type: object
      description: A cycling workout
      required: [externalId, startedAt, isIndoor, polyline, offsetsS]
      properties:
        externalId: { type: string, pattern: '^[!-~]{1,200}$' }
        title: { type: string, maxLength: 1000 }
        deviceName: { type: string, maxLength: 1000 }
        startedAt: { type: string, format: date-time }
        isIndoor: { type: boolean, description: Stationary or entered by hand }
        polyline: { type: string, description: Every point of the route encoded with precision 5 }
        offsetsS:
          description: Each point's time in seconds after `startedAt`
          type: array
          items: { type: number, format: double }
    SyncReport:
      type: object
      required: [link, results]
      properties:
        link: { $ref: '#/components/schemas/SourceLink' }
        results: { type: array, items: { $ref: '#/components/schemas/ImportOutcome' } }

    LeaderboardKind:
      type: string
      enum: [individual, pack]
    LeaderboardPeriod:
      type: string
      enum: [week, all]
    Leaderboard:
      type: object
      required: [weekKey, resetsAt, items, pinnedRows]
      properties:
        weekKey: { $ref: '#/components/schemas/WeekKey' }
        resetsAt: { type: string, format: date-time }
        items: { type: array, items: { $ref: '#/components/schemas/LeaderboardRow' } }
        pinnedRows:
          description: The viewer, or each of the viewer's packs
          type: array
          items: { $ref: '#/components/schemas/PinnedRow' }
        nextCursor: { type: string }
    LeaderboardRow:
      type: object
      required: [id, rank, name, color, cellCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        rank: { type: integer }
        name: { type: string }
        color: { $ref: '#/components/schemas/Color' }
        cellCount: { type: integer, description: Owned this week or explored in all time }
    PinnedRow:
      type: object
      required: [id, name, color, cellCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        rank: { type: integer, description: Absent when `cellCount` is 0 }
        name: { type: string }
        color: { $ref: '#/components/schemas/Color' }
        cellCount: { type: integer }
        nextRival: { $ref: '#/components/schemas/Rival' }
    Rival:
      type: object
      description: The nearest row with a higher `cellCount`
      required: [name, cellCount]
      properties:
        name: { type: string }
        cellCount: { type: integer }

    Pack:
      type: object
      required:
        - id
        - name
        - color
        - ownerId
        - inviteCode
        - memberCount
        - isDisclosureAccepted
        - resetsAt
        - ownedCellCount
        - exploredCellCount
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        color: { $ref: '#/components/schemas/Color' }
        ownerId: { $ref: '#/components/schemas/Id' }
        inviteCode: { type: string }
        memberCount: { type: integer }
        isDisclosureAccepted: { type: boolean, description: By the viewer }
        resetsAt: { type: string, format: date-time, description: When `ownedCellCount` and `rank` expire }
        ownedCellCount: { type: integer }
        rank: { type: integer, description: This week in the viewer's home city; absent without owned cells }
        exploredCellCount: { type: integer }
    NewPack:
      type: object
      required: [name, color]
      properties:
        name: { type: string, maxLength: 200, description: 3 to 32 characters after trimming }
        color: { $ref: '#/components/schemas/Color' }
    PackUpdate:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, maxLength: 200, description: 3 to 32 characters after trimming }
        color: { $ref: '#/components/schemas/Color' }
    Invite:
      type: object
      required: [code]
      properties:
        code:
          type: string
          maxLength: 1000
          description: In any letter case, with spaces or hyphens, or as text holding the link `spokeland://join/<code>`
    PackPreview:
      type: object
      required: [id, name, color, memberCount, isMember]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        color: { $ref: '#/components/schemas/Color' }
        memberCount: { type: integer }
        isMember: { type: boolean }
    PackMember:
      type: object
      required: [id, displayName, color, traversalCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        color: { $ref: '#/components/schemas/Color' }
        traversalCount: { type: integer, description: Of this week's rides assigned to the pack }
    PackMemberPage:
      type: object
      required: [resetsAt, items]
      properties:
        resetsAt: { type: string, format: date-time }
        items: { type: array, items: { $ref: '#/components/schemas/PackMember' } }
        nextCursor: { type: string }

    Notification:
      type: object
      required: [id, title, body, cellId, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string, example: Your cell was taken }
        body: { type: string }
        cellId: { $ref: '#/components/schemas/CellId' }
        createdAt: { type: string, format: date-time }
    LiveCommand:
      type: object
      description: >-
        The first message is `authenticate` with `token`; the socket closes with code 4401 when the session is or becomes
        invalid. `watch` with `lat` and `lon` subscribes to territory changes around that position as well as the home city.
      required: [type]
      properties:
        type: { type: string, enum: [authenticate, watch] }
        token: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
    LiveEvent:
      type: object
      description: >-
        Names what to refetch and carries no data. `ready` follows authentication, and any time at which events may have been
        lost. `territory` covers maps, targets and leaderboards; `rides` the viewer's rides, statistics and weeks; `imports`
        source links, archive imports and skipped activities.
      required: [topic]
      properties:
        topic: { type: string, enum: [ready, territory, rides, imports, packs, profile, notifications] }
