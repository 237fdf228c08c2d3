# Version 3.0: for 3.1, the request validator compiles each schema again on every request.
openapi: 3.0.3
info:
  title: Machipit API
  version: 1.0.0
  description: >-
    Dates are days in Japan time and instants are RFC 3339. Lengths count Unicode code points.
    A list has 20 items a page; pass its nextCursor as cursor for the next page.

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Answers 200 when the database is reachable
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }

  /prefectures:
    get:
      operationId: listPrefectures
      summary: Lists every prefecture in JIS order
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PrefectureList' }
        default: { $ref: '#/components/responses/Failure' }

  /areas:
    get:
      operationId: listAreas
      summary: Finds areas by postal code, prefecture or position
      description: >-
        Takes exactly one of postalCode, prefectureCode, or lat with lng. A position gives the nearest area. An unknown postal code, or a position far from every area, gives an empty list. The list is not paged.
      parameters:
        - {
            name: postalCode,
            in: query,
            description: 'Seven digits. Full-width digits, spaces, 〒 and dashes are accepted.',
            schema: { type: string, maxLength: 32 },
          }
        - { name: prefectureCode, in: query, schema: { type: string, pattern: '^[0-9]{2}$' } }
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AreaList' }
        default: { $ref: '#/components/responses/Failure' }

  /areas/{id}:
    get:
      operationId: getArea
      summary: Returns one area
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/AreaId' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Area' }
        default: { $ref: '#/components/responses/Failure' }

  /shops:
    get:
      operationId: searchShops
      summary: Searches shops within a radius
      parameters:
        - {
            name: lat,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Latitude' },
          }
        - {
            name: lng,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Longitude' },
          }
        - $ref: '#/components/parameters/RadiusKm'
        - { name: purpose, in: query, schema: { $ref: '#/components/schemas/Purpose' } }
        - {
            name: partCategory,
            in: query,
            description: '"other" matches every shop that fits parts.',
            schema: { $ref: '#/components/schemas/PartCategory' },
          }
        - {
            name: repairType,
            in: query,
            description: '"other" matches every shop that repairs.',
            schema: { $ref: '#/components/schemas/RepairType' },
          }
        - {
            name: query,
            in: query,
            description: 'Part of a shop name. Width, case and kana type are ignored.',
            schema: { type: string, maxLength: 100 },
          }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/ShopSort' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopList' }
        default: { $ref: '#/components/responses/Failure' }

  /shops/{id}:
    get:
      operationId: getShop
      summary: Returns one shop
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shop' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateShop
      summary: Replaces the profile (the shop's staff only)
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShopInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shop' }
        default: { $ref: '#/components/responses/Failure' }

  /shops/{id}/reviews:
    get:
      operationId: listShopReviews
      summary: Lists reviews, newest first, without the caller's hidden authors
      security: [{}, { session: [] }]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewList' }
        default: { $ref: '#/components/responses/Failure' }

  /shops/{id}/coupons:
    get:
      operationId: listShopCoupons
      summary: Lists coupons in one state (the shop's staff only)
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
        - {
            name: state,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/CouponState' },
          }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CouponList' }
        default: { $ref: '#/components/responses/Failure' }

  /shops/{id}/booking-counts:
    get:
      operationId: getBookingCounts
      summary: Counts the inbox views (the shop's staff only)
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingCounts' }
        default: { $ref: '#/components/responses/Failure' }

  /catalog:
    get:
      operationId: getCatalog
      summary: Lists the makes and models sold in Japan
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Catalog' }
        default: { $ref: '#/components/responses/Failure' }

  /workrecords:
    get:
      operationId: searchWorkRecords
      summary: Searches work records, newest first
      description: >-
        Takes lat with lng, or shopId. The first page of a shop's records has totalCount.
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: '#/components/parameters/ShopId'
        - {
            name: make,
            in: query,
            description: 'In either language.',
            schema: { type: string, maxLength: 50 },
          }
        - {
            name: model,
            in: query,
            description: 'In either language.',
            schema: { type: string, maxLength: 50 },
          }
        - { name: category, in: query, schema: { $ref: '#/components/schemas/WorkCategory' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkRecordList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createWorkRecord
      summary: Publishes a work record of the caller's shop
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkRecordInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkRecord' }
        default: { $ref: '#/components/responses/Failure' }

  /workrecords/{id}:
    get:
      operationId: getWorkRecord
      summary: Returns one work record
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkRecord' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateWorkRecord
      summary: Replaces a work record (the shop's staff only)
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkRecordInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkRecord' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteWorkRecord
      summary: Deletes a work record (the shop's staff only)
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /price-statistics:
    get:
      operationId: getPriceStatistics
      summary: Summarises the totals of matching work records
      description: >-
        Takes lat with lng, or shopId. With fewer than five records there, the scope widens to nationwide. With fewer than five nationwide, distribution is absent.
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: '#/components/parameters/ShopId'
        - {
            name: make,
            in: query,
            description: 'In either language.',
            schema: { type: string, maxLength: 50 },
          }
        - {
            name: model,
            in: query,
            description: 'In either language.',
            schema: { type: string, maxLength: 50 },
          }
        - {
            name: category,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/WorkCategory' },
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceStatistics' }
        default: { $ref: '#/components/responses/Failure' }

  /coupons:
    get:
      operationId: searchCoupons
      summary: Searches active, unexpired coupons, nearest first
      description: >-
        Takes lat with lng, or shopId. Coupons that start later are included.
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: '#/components/parameters/ShopId'
        - { name: purpose, in: query, schema: { $ref: '#/components/schemas/Purpose' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CouponList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createCoupon
      summary: Creates a coupon of the caller's shop
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CouponInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Coupon' }
        default: { $ref: '#/components/responses/Failure' }

  /coupons/{id}:
    get:
      operationId: getCoupon
      summary: Returns one coupon in any state
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Coupon' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateCoupon
      summary: Replaces or deactivates a coupon (the shop's staff only)
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CouponInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Coupon' }
        default: { $ref: '#/components/responses/Failure' }

  /articles:
    get:
      operationId: listArticles
      summary: Lists articles, newest first
      parameters:
        - {
            name: language,
            in: query,
            description: 'Defaults to Accept-Language. With no article in that language, all are listed.',
            schema: { $ref: '#/components/schemas/Language' },
          }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ArticleList' }
        default: { $ref: '#/components/responses/Failure' }

  /articles/{id}:
    get:
      operationId: getArticle
      summary: Returns one article with its body
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Article' }
        default: { $ref: '#/components/responses/Failure' }

  /ads:
    get:
      operationId: listAds
      summary: Returns at most one ad for a placement
      parameters:
        - {
            name: placement,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/AdPlacement' },
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdSlotList' }
        default: { $ref: '#/components/responses/Failure' }

  /photos:
    post:
      operationId: uploadPhoto
      summary: Stores a JPEG or PNG for the caller's shop
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Failure' }

  /photos/{id}:
    get:
      operationId: getPhoto
      summary: Returns a photo
      parameters:
        - $ref: '#/components/parameters/PhotoId'
      responses:
        '200': { $ref: '#/components/responses/Jpeg' }
        default: { $ref: '#/components/responses/Failure' }

  /photos/{id}/thumbnail:
    get:
      operationId: getPhotoThumbnail
      summary: Returns a photo's thumbnail
      parameters:
        - $ref: '#/components/parameters/PhotoId'
      responses:
        '200': { $ref: '#/components/responses/Jpeg' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Emails a one-time code
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges the code for a session, creating the account if needed
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/session:
    delete:
      operationId: deleteSession
      summary: Signs out and stops pushes to this session
      security: [{ session: [] }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /account:
    get:
      operationId: getAccount
      summary: Returns the signed-in user
      security: [{ session: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      summary: Changes the supplied fields
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      summary: Deletes the account and anonymises its reviews
      security: [{ session: [] }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /vehicles:
    get:
      operationId: listVehicles
      summary: Lists all of the caller's vehicles, earliest due date first
      security: [{ session: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleList' }
        default: { $ref: '#/components/responses/Failure' }

  /vehicles/{id}:
    put:
      operationId: saveVehicle
      summary: Creates or replaces a vehicle and regenerates its reminders
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/VehicleId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VehicleInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vehicle' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteVehicle
      summary: Deletes a vehicle and its reminders
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/VehicleId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /reminders:
    get:
      operationId: listReminders
      summary: Lists all of the caller's reminders, earliest first
      security: [{ session: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReminderList' }
        default: { $ref: '#/components/responses/Failure' }

  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the inbox, newest first
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Failure' }

  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Marks one notification, or all, as read
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSelection' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /bookings:
    get:
      operationId: listBookings
      summary: Lists the caller's bookings or, with shopId, that shop's inbox (its staff only)
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/ShopId'
        - { name: view, in: query, schema: { $ref: '#/components/schemas/BookingView' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createBooking
      summary: Requests a booking
      description: >-
        Repeating an Idempotency-Key with the same body returns the first booking. With another body the answer is 409, code idempotency_key_reused, and the problem carries bookingId.
      security: [{ session: [] }]
      parameters:
        - {
            name: Idempotency-Key,
            in: header,
            schema: { type: string, minLength: 1, maxLength: 100 },
          }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings/{id}:
    get:
      operationId: getBooking
      summary: Returns a booking to its owner or the shop's staff
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateBooking
      summary: Confirms, declines, completes or cancels a booking
      description: >-
        A transition from a status that has since changed gets 409, code booking_status_conflict. A cancellation under 24 hours before the confirmed slot gets 422, code cancellation_too_late.
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }

  /reviews:
    post:
      operationId: createReview
      summary: Reviews a completed booking
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        default: { $ref: '#/components/responses/Failure' }

  /reports:
    post:
      operationId: createReport
      summary: Reports a review or an ad to the operator
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /hidden-authors:
    get:
      operationId: listHiddenAuthors
      summary: Lists all authors whose reviews the caller hides
      security: [{ session: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HiddenAuthorList' }
        default: { $ref: '#/components/responses/Failure' }

  /hidden-authors/{id}:
    put:
      operationId: hideAuthor
      summary: Hides a user's reviews from the caller
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unhideAuthor
      summary: Shows a user's reviews to the caller again
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    session: { type: http, scheme: bearer }

  parameters:
    ResourceId: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    VehicleId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    PhotoId:
      { name: id, in: path, required: true, schema: { type: string, pattern: '^[0-9a-f]{32}$' } }
    Lat: { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
    Lng: { name: lng, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
    RadiusKm:
      {
        name: radiusKm,
        in: query,
        description: 'Defaults to 10.',
        schema: { type: number, format: double, minimum: 1, maximum: 50 },
      }
    ShopId: { name: shopId, in: query, schema: { $ref: '#/components/schemas/Id' } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 300 } }

  responses:
    Failure:
      description: The request was refused or failed
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Jpeg:
      description: An immutable image
      headers:
        Cache-Control: { required: true, schema: { type: string } }
      content:
        image/jpeg:
          schema: { type: string, format: binary }

  schemas:
    Id:
      type: string
      pattern: '^[0-9]{1,18}$'
      x-go-type: entity.ID

    AreaId:
      description: >-
        The JIS code of a municipality or ward.
      type: string
      pattern: '^[0-9]{5}$'

    CalendarDate:
      description: >-
        A day in Japan time.
      type: string
      format: date
      x-go-type: civil.Date

    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90

    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180

    Yen:
      description: >-
        Tax included.
      type: integer
      minimum: 0
      maximum: 10000000

    PhotoUrl:
      description: >-
        Relative to the API's base URL. Append /thumbnail for the thumbnail.
      type: string
      pattern: '^/photos/[0-9a-f]{32}$'

    Language:
      type: string
      enum: [ja, en]
      x-go-type: locale.Language

    Purpose:
      type: string
      enum: [parts_install, repair, oil_change, inspection]
      x-go-type: worktype.Purpose

    PartCategory:
      type: string
      enum:
        [
          tires_wheels,
          suspension,
          drive_system,
          intake_exhaust,
          lights_blinkers,
          exterior_aero,
          navigation_toll_tag,
          other,
        ]
      x-go-type: worktype.Category

    RepairType:
      type: string
      enum:
        [
          repainting,
          scratch_dent,
          glass_coating,
          undercarriage,
          drivetrain,
          intake_exhaust_repair,
          engine,
          lights_blinkers_repair,
          sheet_metal,
          electrical,
          other,
        ]
      x-go-type: worktype.Category

    WorkCategory:
      type: string
      enum:
        [
          inspection,
          oil_change,
          tires_wheels,
          suspension,
          drive_system,
          intake_exhaust,
          lights_blinkers,
          exterior_aero,
          navigation_toll_tag,
          repainting,
          scratch_dent,
          glass_coating,
          undercarriage,
          drivetrain,
          intake_exhaust_repair,
          engine,
          lights_blinkers_repair,
          sheet_metal,
          electrical,
          other,
        ]
      x-go-type: worktype.Category

    ShopSort:
      description: >-
        Defaults to distance.
      type: string
      enum: [distance, rating, review_count]

    WorkRecordLayout:
      type: string
      enum: [full, simple]

    DiscountType:
      type: string
      enum: [amount, percent, free]

    CouponState:
      description: >-
        An expired or inactive coupon is ended.
      type: string
      enum: [current, scheduled, ended]

    PriceScope:
      type: string
      enum: [nearby, shop, nationwide]

    AdPlacement:
      type: string
      enum: [home, shop_search, work_record_search, coupon_search, articles]

    Role:
      type: string
      enum: [owner, shop_staff]

    PushPlatform:
      type: string
      enum: [ios, android]

    BookingStatus:
      type: string
      enum: [requested, confirmed, declined, cancelled, completed]

    BookingView:
      description: >-
        Defaults to all. upcoming and past split bookings by isPast. For the inbox, new is requested with a slot still ahead, confirmed awaits completion, and closed is the rest.
      type: string
      enum: [all, upcoming, past, new, confirmed, closed]

    NotificationKind:
      type: string
      enum:
        [
          inspection_reminder,
          booking_requested,
          booking_confirmed,
          booking_declined,
          booking_cancelled,
          booking_completed,
          booking_removed,
        ]

    ReportTargetType:
      type: string
      enum: [review, ad]

    ReportReason:
      type: string
      enum: [spam, offensive, misleading, other]

    Problem:
      description: >-
        An RFC 9457 problem.
      type: object
      required: [type, title, status, code, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code: { type: string, description: 'Stable identifier of the cause.' }
        detail: { type: string, description: 'For the user, in the Accept-Language.' }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        bookingId: { $ref: '#/components/schemas/Id' }

    FieldError:
      type: object
      required: [field, code, detail]
      properties:
        field:
          {
            type: string,
            description: 'A parameter name, or a dotted body path such as preferredSlots.2.',
          }
        code: { type: string }
        detail: { type: string }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    Prefecture:
      type: object
      required: [code, name, nameEn]
      properties:
        code: { type: string }
        name: { type: string }
        nameEn: { type: string }

    PrefectureList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Prefecture' } }
        nextCursor: { type: string, nullable: true }

    Area:
      type: object
      required: [id, prefecture, prefectureEn, city, cityEn, cityKana, lat, lng]
      properties:
        id: { $ref: '#/components/schemas/AreaId' }
        prefecture: { type: string }
        prefectureEn: { type: string }
        city: { type: string }
        cityEn: { type: string }
        cityKana: { type: string }
        postalCode: { type: string, description: 'Present in a lookup by postal code.' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }

    AreaList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Area' } }
        nextCursor: { type: string, nullable: true }

    OpeningHours:
      description: >-
        One weekday in Japan time. A weekday with no entry is closed; an empty list means unknown hours.
      type: object
      additionalProperties: false
      required: [weekday, opens, closes]
      properties:
        weekday: { type: integer, minimum: 0, maximum: 6, description: '0 is Sunday.' }
        opens: { type: string, pattern: '^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$' }
        closes: { type: string, pattern: '^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$' }

    ShopSummary:
      type: object
      required:
        [id, name, phone, address, lat, lng, purposes, ratingAvg, reviewCount, acceptsBookings]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        phone: { type: string }
        address: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        purposes: { type: array, items: { $ref: '#/components/schemas/Purpose' } }
        ratingAvg: { type: number, format: double }
        reviewCount: { type: integer }
        acceptsBookings: { type: boolean, description: 'True when the shop has a staff account.' }
        thumbnailUrl: { type: string }

    Shop:
      description: >-
        Search results carry currentDiscount, from a coupon valid today for the searched purpose.
      allOf:
        - $ref: '#/components/schemas/ShopSummary'
        - type: object
          required: [hours, weeklyHours, closedDates, partCategories, repairTypes, photoUrls]
          properties:
            hours: { type: string, description: 'Free-text note on opening hours.' }
            weeklyHours: { type: array, items: { $ref: '#/components/schemas/OpeningHours' } }
            closedDates: { type: array, items: { $ref: '#/components/schemas/CalendarDate' } }
            partCategories: { type: array, items: { $ref: '#/components/schemas/PartCategory' } }
            repairTypes: { type: array, items: { $ref: '#/components/schemas/RepairType' } }
            photoUrls: { type: array, items: { $ref: '#/components/schemas/PhotoUrl' } }
            currentDiscount: { $ref: '#/components/schemas/Discount' }

    ShopList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Shop' } }
        nextCursor: { type: string, nullable: true }
        totalCount: { type: integer, description: 'On the first page only.' }

    ShopInput:
      type: object
      additionalProperties: false
      required:
        [
          name,
          phone,
          address,
          lat,
          lng,
          hours,
          weeklyHours,
          closedDates,
          purposes,
          partCategories,
          repairTypes,
          photoUrls,
        ]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        phone: { type: string, minLength: 1, maxLength: 32 }
        address: { type: string, minLength: 1, maxLength: 200 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        hours: { type: string, maxLength: 200 }
        weeklyHours:
          { type: array, maxItems: 7, items: { $ref: '#/components/schemas/OpeningHours' } }
        closedDates:
          { type: array, maxItems: 100, items: { $ref: '#/components/schemas/CalendarDate' } }
        purposes:
          {
            type: array,
            minItems: 1,
            maxItems: 4,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/Purpose' },
          }
        partCategories:
          {
            type: array,
            maxItems: 8,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/PartCategory' },
          }
        repairTypes:
          {
            type: array,
            maxItems: 11,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/RepairType' },
          }
        photoUrls:
          {
            type: array,
            maxItems: 8,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/PhotoUrl' },
          }

    CatalogModel:
      type: object
      required: [name, nameJa]
      properties:
        name: { type: string }
        nameJa: { type: string }

    CatalogMake:
      type: object
      required: [name, nameJa, models]
      properties:
        name: { type: string }
        nameJa: { type: string }
        models: { type: array, items: { $ref: '#/components/schemas/CatalogModel' } }

    Catalog:
      type: object
      required: [makes]
      properties:
        makes: { type: array, items: { $ref: '#/components/schemas/CatalogMake' } }

    CarName:
      description: >-
        English and Japanese catalogue names. An unlisted name is the typed text in both.
      type: object
      required: [make, model, makeJa, modelJa]
      properties:
        make: { type: string }
        model: { type: string }
        makeJa: { type: string }
        modelJa: { type: string }

    WorkRecord:
      description: >-
        The simple layout has no description and no photos.
      allOf:
        - $ref: '#/components/schemas/CarName'
        - type: object
          required:
            [
              id,
              shopId,
              shop,
              layout,
              title,
              category,
              partsCost,
              laborCost,
              photoUrls,
              performedOn,
              publishedAt,
            ]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            shopId: { $ref: '#/components/schemas/Id' }
            shop: { $ref: '#/components/schemas/ShopSummary' }
            layout: { $ref: '#/components/schemas/WorkRecordLayout' }
            title: { type: string }
            category: { $ref: '#/components/schemas/WorkCategory' }
            description: { type: string }
            partsCost: { $ref: '#/components/schemas/Yen' }
            laborCost: { $ref: '#/components/schemas/Yen' }
            photoUrls: { type: array, items: { $ref: '#/components/schemas/PhotoUrl' } }
            thumbnailUrl: { type: string }
            performedOn: { $ref: '#/components/schemas/CalendarDate' }
            publishedAt: { type: string, format: date-time }

    WorkRecordList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WorkRecord' } }
        nextCursor: { type: string, nullable: true }
        totalCount: { type: integer }

    WorkRecordInput:
      type: object
      additionalProperties: false
      required: [layout, title, make, model, category, partsCost, laborCost, performedOn]
      properties:
        layout: { $ref: '#/components/schemas/WorkRecordLayout' }
        title: { type: string, minLength: 1, maxLength: 80 }
        make: { type: string, minLength: 1, maxLength: 50 }
        model: { type: string, minLength: 1, maxLength: 50 }
        category: { $ref: '#/components/schemas/WorkCategory' }
        description: { type: string, maxLength: 2000 }
        partsCost: { $ref: '#/components/schemas/Yen' }
        laborCost: { $ref: '#/components/schemas/Yen' }
        photoUrls:
          {
            type: array,
            maxItems: 8,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/PhotoUrl' },
          }
        performedOn: { $ref: '#/components/schemas/CalendarDate' }

    HistogramBin:
      description: >-
        Totals from `from` up to but excluding `to`. The last bin may be open-ended.
      type: object
      required: [from, count]
      properties:
        from: { type: integer }
        to: { type: integer }
        count: { type: integer }

    PriceDistribution:
      description: >-
        Linearly interpolated percentiles of partsCost + laborCost, rounded to the yen.
      type: object
      required: [p25, median, p75, histogram]
      properties:
        p25: { type: integer }
        median: { type: integer }
        p75: { type: integer }
        histogram: { type: array, items: { $ref: '#/components/schemas/HistogramBin' } }

    PriceStatistics:
      type: object
      required: [scope, recordCount]
      properties:
        scope: { $ref: '#/components/schemas/PriceScope' }
        recordCount: { type: integer }
        distribution: { $ref: '#/components/schemas/PriceDistribution' }

    Discount:
      type: object
      required: [discountType, value, purpose]
      properties:
        discountType: { $ref: '#/components/schemas/DiscountType' }
        value: { type: integer, description: 'Yen for amount, 1 to 100 for percent, 0 for free.' }
        purpose: { $ref: '#/components/schemas/Purpose' }

    CouponOffer:
      description: >-
        The part of a coupon that a booking keeps as a snapshot.
      allOf:
        - $ref: '#/components/schemas/Discount'
        - type: object
          required: [title, terms, code, validFrom, validTo]
          properties:
            title: { type: string }
            terms: { type: string }
            code: { type: string }
            validFrom: { $ref: '#/components/schemas/CalendarDate' }
            validTo: { $ref: '#/components/schemas/CalendarDate' }

    Coupon:
      allOf:
        - $ref: '#/components/schemas/CouponOffer'
        - type: object
          required: [id, shopId, shop, active]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            shopId: { $ref: '#/components/schemas/Id' }
            shop: { $ref: '#/components/schemas/ShopSummary' }
            active: { type: boolean }

    CouponList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Coupon' } }
        nextCursor: { type: string, nullable: true }

    CouponInput:
      type: object
      additionalProperties: false
      required: [purpose, title, terms, discountType, value, code, validFrom, validTo, active]
      properties:
        purpose: { $ref: '#/components/schemas/Purpose' }
        title: { type: string, minLength: 1, maxLength: 60 }
        terms: { type: string, maxLength: 1000 }
        discountType: { $ref: '#/components/schemas/DiscountType' }
        value: { type: integer, minimum: 0, maximum: 10000000 }
        code: { type: string, minLength: 1, maxLength: 20 }
        validFrom: { $ref: '#/components/schemas/CalendarDate' }
        validTo: { $ref: '#/components/schemas/CalendarDate' }
        active: { type: boolean }

    ArticleSummary:
      type: object
      required: [id, title, summary, language, readingMinutes, publishedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        summary: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        readingMinutes: { type: integer }
        coverUrl: { type: string }
        thumbnailUrl: { type: string }
        publishedAt: { type: string, format: date-time }

    Article:
      allOf:
        - $ref: '#/components/schemas/ArticleSummary'
        - type: object
          required: [body]
          properties:
            body: { type: string, description: 'A sanitised HTML fragment.' }

    ArticleList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ArticleSummary' } }
        nextCursor: { type: string, nullable: true }

    AdSlot:
      type: object
      required: [id, placement, imageUrl, targetUrl, altText]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        placement: { $ref: '#/components/schemas/AdPlacement' }
        imageUrl: { type: string, description: 'A banner with an aspect ratio of 16:5.' }
        targetUrl: { type: string }
        altText: { type: string }

    AdSlotList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdSlot' } }
        nextCursor: { type: string, nullable: true }

    Photo:
      type: object
      required: [url, thumbnailUrl]
      properties:
        url: { $ref: '#/components/schemas/PhotoUrl' }
        thumbnailUrl: { type: string }

    SignInCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }

    SignInRequest:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        code: { type: string, minLength: 1, maxLength: 32 }

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    LeadDays:
      type: integer
      enum: [60, 30, 7]
      x-go-type: int

    User:
      type: object
      required:
        [
          id,
          email,
          role,
          displayName,
          phone,
          language,
          remindersEnabled,
          reminderLeadDays,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        shopId: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        phone: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        defaultAreaId: { $ref: '#/components/schemas/AreaId' }
        pushToken: { type: string, description: 'The device token of this session.' }
        remindersEnabled: { type: boolean }
        reminderLeadDays: { type: array, items: { $ref: '#/components/schemas/LeadDays' } }
        createdAt: { type: string, format: date-time }

    AccountPatch:
      description: >-
        pushToken and pushPlatform are supplied together.
      type: object
      additionalProperties: false
      properties:
        displayName: { type: string, maxLength: 50 }
        phone: { type: string, maxLength: 32 }
        language: { $ref: '#/components/schemas/Language' }
        defaultAreaId: { $ref: '#/components/schemas/AreaId' }
        pushToken: { type: string, maxLength: 1024, pattern: '^[A-Za-z0-9_:-]+$' }
        pushPlatform: { $ref: '#/components/schemas/PushPlatform' }
        remindersEnabled: { type: boolean }
        reminderLeadDays:
          {
            type: array,
            maxItems: 3,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/LeadDays' },
          }

    VehicleDescription:
      description: >-
        The part of a vehicle that a booking keeps as a snapshot.
      allOf:
        - $ref: '#/components/schemas/CarName'
        - type: object
          required: [year]
          properties:
            year: { type: integer }
            plate: { type: string }

    Vehicle:
      description: >-
        From inspectionWindowStart, an inspection loses no validity.
      allOf:
        - $ref: '#/components/schemas/VehicleDescription'
        - type: object
          required: [id, userId, inspectionDue, inspectionWindowStart]
          properties:
            id: { type: string, format: uuid }
            userId: { $ref: '#/components/schemas/Id' }
            inspectionDue: { $ref: '#/components/schemas/CalendarDate' }
            inspectionWindowStart: { $ref: '#/components/schemas/CalendarDate' }

    VehicleList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
        nextCursor: { type: string, nullable: true }

    VehicleInput:
      type: object
      additionalProperties: false
      required: [make, model, year, inspectionDue]
      properties:
        make: { type: string, minLength: 1, maxLength: 50 }
        model: { type: string, minLength: 1, maxLength: 50 }
        year: { type: integer, minimum: 1926, maximum: 2100 }
        plate: { type: string, maxLength: 20 }
        inspectionDue: { $ref: '#/components/schemas/CalendarDate' }

    Reminder:
      type: object
      required: [id, vehicleId, leadDays, fireAt, sent]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        vehicleId: { type: string, format: uuid }
        leadDays: { $ref: '#/components/schemas/LeadDays' }
        fireAt: { type: string, format: date-time }
        sent: { type: boolean }

    ReminderList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reminder' } }
        nextCursor: { type: string, nullable: true }

    PushData:
      description: >-
        The data of a push: the notification's id and its subject.
      type: object
      required: [id, kind]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        bookingId: { $ref: '#/components/schemas/Id' }
        vehicleId: { type: string, format: uuid }

    Notification:
      allOf:
        - $ref: '#/components/schemas/PushData'
        - type: object
          required: [title, body, read, createdAt]
          properties:
            title: { type: string }
            body: { type: string }
            read: { type: boolean }
            createdAt: { type: string, format: date-time }

    NotificationList:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
        unreadCount: { type: integer }

    NotificationSelection:
      description: >-
        Without id, every notification is selected.
      type: object
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }

    Booking:
      type: object
      required:
        [
          id,
          userId,
          shopId,
          shop,
          vehicle,
          service,
          preferredSlots,
          note,
          contactName,
          contactPhone,
          status,
          isPast,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        shopId: { $ref: '#/components/schemas/Id' }
        shop: { $ref: '#/components/schemas/ShopSummary' }
        vehicleId:
          { type: string, format: uuid, description: 'Absent once the vehicle is deleted.' }
        vehicle: { $ref: '#/components/schemas/VehicleDescription' }
        service: { $ref: '#/components/schemas/Purpose' }
        category: { $ref: '#/components/schemas/WorkCategory' }
        couponId: { $ref: '#/components/schemas/Id' }
        coupon: { $ref: '#/components/schemas/CouponOffer' }
        preferredSlots: { type: array, items: { type: string, format: date-time } }
        confirmedSlot: { type: string, format: date-time }
        note: { type: string }
        contactName: { type: string }
        contactPhone: { type: string }
        status: { $ref: '#/components/schemas/BookingStatus' }
        isPast:
          {
            type: boolean,
            description: 'Declined, cancelled or completed; requested with every slot passed; or confirmed for a day that is over.',
          }
        declineReason: { type: string }
        shopMessage: { type: string }
        cancelDeadline:
          {
            type: string,
            format: date-time,
            description: 'The last instant at which a confirmed booking can be cancelled.',
          }
        reviewRating: { type: integer, description: 'Present once the booking is reviewed.' }
        slotBookingCounts:
          {
            type: array,
            items: { type: integer },
            description: 'For staff, on a requested booking: the confirmed bookings that hold each preferred slot.',
          }
        createdAt: { type: string, format: date-time }
        confirmedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    BookingList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        nextCursor: { type: string, nullable: true }

    BookingCounts:
      type: object
      required: [new, confirmed]
      properties:
        new: { type: integer }
        confirmed: { type: integer }

    BookingInput:
      description: >-
        The account remembers contactName and contactPhone.
      type: object
      additionalProperties: false
      required: [shopId, vehicleId, service, preferredSlots]
      properties:
        shopId: { $ref: '#/components/schemas/Id' }
        vehicleId: { type: string, format: uuid }
        service: { $ref: '#/components/schemas/Purpose' }
        category: { $ref: '#/components/schemas/WorkCategory' }
        couponId: { $ref: '#/components/schemas/Id' }
        preferredSlots:
          { type: array, minItems: 3, maxItems: 3, items: { type: string, format: date-time } }
        note: { type: string, maxLength: 500 }
        contactName: { type: string, maxLength: 50 }
        contactPhone: { type: string, maxLength: 32 }

    BookingPatch:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/BookingStatus' }
        confirmedSlot: { type: string, format: date-time }
        declineReason: { type: string, maxLength: 300 }
        shopMessage: { type: string, maxLength: 300 }

    Review:
      description: >-
        bookingId, userId and authorName are absent once the author's account is deleted.
      type: object
      required: [id, shopId, service, rating, text, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        bookingId: { $ref: '#/components/schemas/Id' }
        shopId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        authorName: { type: string }
        service: { $ref: '#/components/schemas/Purpose' }
        rating: { type: integer }
        text: { type: string }
        createdAt: { type: string, format: date-time }

    ReviewList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Review' } }
        nextCursor: { type: string, nullable: true }

    ReviewInput:
      type: object
      additionalProperties: false
      required: [bookingId, rating, text]
      properties:
        bookingId: { $ref: '#/components/schemas/Id' }
        rating: { type: integer, minimum: 1, maximum: 5 }
        text: { type: string, minLength: 10, maxLength: 1000 }

    ReportInput:
      type: object
      additionalProperties: false
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/ReportReason' }

    HiddenAuthor:
      type: object
      required: [id, displayName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }

    HiddenAuthorList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HiddenAuthor' } }
        nextCursor: { type: string, nullable: true }
